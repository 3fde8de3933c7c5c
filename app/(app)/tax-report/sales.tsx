import type { ReactElement } from 'react';

import { SaleList } from '@/components/tax/sales/SaleList';
import { ReportLoader } from '@/components/tax/ReportLoader';
import { useTranslation } from '@/i18n';

export default function SalesScreen(): ReactElement {
  const { t } = useTranslation('tax');
  return <ReportLoader title={t('sales.title')} component={SaleList} />;
}
