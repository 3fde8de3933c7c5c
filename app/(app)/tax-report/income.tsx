import type { ReactElement } from 'react';

import { IncomeList } from '@/components/tax/income/IncomeList';
import { ReportLoader } from '@/components/tax/ReportLoader';
import { useTranslation } from '@/i18n';

export default function IncomeScreen(): ReactElement {
  const { t } = useTranslation('tax');
  return <ReportLoader title={t('income.title')} component={IncomeList} />;
}
