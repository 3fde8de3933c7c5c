import type { ReactElement } from 'react';

import { useFireInputs } from '@/api/fire';
import { usePortfolios } from '@/api/portfolios';
import { QueryState, Screen } from '@/components';
import { FireForm } from '@/components/tracker/fire/FireForm';
import { useTranslation } from '@/i18n';

export default function FireScreen(): ReactElement {
  const { t } = useTranslation('tracker');
  const fireInputs = useFireInputs();
  const portfolios = usePortfolios();

  if (!fireInputs.data || !portfolios.data) {
    return (
      <Screen title={t('fire.title')}>
        <QueryState<unknown> query={fireInputs.data ? portfolios : fireInputs} />
      </Screen>
    );
  }
  return (
    <FireForm
      savedInputs={fireInputs.data.inputs}
      currentCapitalEur={portfolios.data.totals.valueEur}
    />
  );
}
