import type { ReactElement } from 'react';

import { useLatestSummary } from '@/api/summaries';
import { PrivacyButton, QueryState, Screen } from '@/components';
import { SummaryContent } from '@/components/summary/SummaryContent';
import { SummaryFooter } from '@/components/summary/SummaryFooter';
import { useTranslation } from '@/i18n';

export default function SummaryScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const query = useLatestSummary();
  return (
    <Screen
      title={t('summary.title')}
      actions={<PrivacyButton />}
      footer={query.data?.isAvailable ? <SummaryFooter state={query.data} /> : undefined}
    >
      <QueryState query={query}>{(state) => <SummaryContent state={state} />}</QueryState>
    </Screen>
  );
}
