import type { ReactElement } from 'react';

import { LabelValue } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { isNonZero } from '@/report/amounts';

export function CarryForwardChangeLine({ amountEur }: { amountEur: string }): ReactElement | null {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  if (!isNonZero(amountEur)) return null;
  return (
    <LabelValue label={t('losses.carryForward')}>
      {formatMoney(amountEur, { showSign: true })}
    </LabelValue>
  );
}
