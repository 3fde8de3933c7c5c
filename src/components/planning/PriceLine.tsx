import type { ReactElement } from 'react';

import type { PriceResponse } from '@/api/generated';
import { LabelValue, Price } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

export function PriceLine({ price }: { price: PriceResponse }): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatDate } = useFormat();
  return (
    <LabelValue label={t(`price.origins.${price.origin}`, { date: formatDate(price.date) })}>
      <Price
        value={price.value}
        currency={price.currency}
        variant="bodyMedium"
        tone={price.isStale ? 'warning' : undefined}
      />
    </LabelValue>
  );
}
