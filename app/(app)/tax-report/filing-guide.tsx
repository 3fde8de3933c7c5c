import type { ReactElement } from 'react';

import { FilingGuide } from '@/components/tax/guide/FilingGuide';
import { ReportLoader } from '@/components/tax/ReportLoader';
import { useTranslation } from '@/i18n';

export default function FilingGuideScreen(): ReactElement {
  const { t } = useTranslation('tax');
  return <ReportLoader title={t('guide.title')} component={FilingGuide} />;
}
