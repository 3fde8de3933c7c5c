import type { ReactElement } from 'react';

import type { LossSaleResponse } from '@/api/generated';
import { Card, Checkbox, Divider, Text } from '@/components';
import { AmountLine } from '@/components/tax/AmountLine';
import { WindowCaveats } from '@/components/tax/windows/WindowCaveats';
import { useTranslation } from '@/i18n';
import { useReportLocale } from '@/report/reportLocale';
import { describeQuantity, describeValue, joinCaption } from '@/report/reportText';

import { CarryForwardChangeLine } from '../CarryForwardChangeLine';
import { PriceLine } from '../PriceLine';

interface PlannedSaleCardProps {
  sale: LossSaleResponse;
  isSelected: boolean;
  onToggle: () => void;
}

export function PlannedSaleCard({
  sale,
  isSelected,
  onToggle,
}: PlannedSaleCardProps): ReactElement {
  const { t } = useTranslation(['planning', 'tax']);
  const locale = useReportLocale();
  const { formatDate, formatQuantity } = locale.format;
  const quantityCaption =
    sale.quantity === sale.heldQuantity
      ? describeQuantity(sale.quantity, locale)
      : t('planner.quantity', {
          quantity: formatQuantity(sale.quantity),
          held: formatQuantity(sale.heldQuantity),
        });
  const orderCaptions = sale.orders.map(({ portfolioName, quantity }) =>
    sale.orders.length > 1
      ? describeValue(portfolioName, formatQuantity(quantity), locale)
      : portfolioName,
  );
  const subtitle = joinCaption(quantityCaption, ...orderCaptions);
  return (
    <Card testID="planned-sale">
      <Checkbox label={`${sale.assetName}, ${subtitle}`} value={isSelected} onChange={onToggle}>
        <Text variant="bodyMedium">{sale.assetName}</Text>
        <Text variant="caption">{subtitle}</Text>
      </Checkbox>
      <Divider />
      <AmountLine label={t('planner.taxSaved')} value={sale.taxSavedEur} kind="estimate" isTotal />
      <AmountLine label={t('planner.deductibleLoss')} value={sale.deductibleLossEur} />
      <AmountLine label={t('tax:figures.deferredLoss')} value={sale.deferredLossEur} isOptional />
      <CarryForwardChangeLine amountEur={sale.carryForwardChangeEur} />
      <PriceLine price={sale.price} />
      <Text variant="caption">
        {t('effect.blockUntil', { date: formatDate(sale.blockUntil, 'long') })}
      </Text>
      <WindowCaveats sale={sale} />
    </Card>
  );
}
