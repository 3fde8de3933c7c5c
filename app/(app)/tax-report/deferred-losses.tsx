import type { ReactElement } from 'react';

import { DeferredLossList } from '@/components/tax/losses/DeferredLossList';
import { ReportLoader } from '@/components/tax/ReportLoader';
import { useTranslation } from '@/i18n';

export default function DeferredLossesScreen(): ReactElement {
  const { t } = useTranslation('tax');
  return <ReportLoader title={t('deferred.title')} component={DeferredLossList} />;
}
