import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useFiledLosses } from '@/api/filedLosses';
import { QueryState, Screen } from '@/components';
import { FiledLossForm } from '@/components/tax/losses/FiledLossForm';
import { useReportParams } from '@/components/tax/navigation';
import { useTranslation } from '@/i18n';

export default function FiledLossScreen(): ReactElement {
  const { t } = useTranslation('tax');
  const { year, portfolioId } = useReportParams();
  const query = useFiledLosses(portfolioId);
  if (!query.data) {
    return (
      <Screen kind="form" title={t('filedLosses.title')}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const loss = query.data.find((item) => item.year === year);
  if (!loss) {
    return <Redirect href={{ pathname: '/tax-report/prior-losses', params: { portfolioId } }} />;
  }
  return <FiledLossForm loss={loss} portfolioId={portfolioId} />;
}
