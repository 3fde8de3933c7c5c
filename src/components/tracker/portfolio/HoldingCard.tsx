import type { ReactElement } from 'react';

import type { HoldingResponse, PriceResponse } from '@/api/generated';
import { Amount, AssetMonogram, Card, Pill, PillRow } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { ChangePill } from '../ChangePill';
import { EntityRow } from '../EntityRow';

interface HoldingCardProps {
  holding: HoldingResponse;
  onPress: () => void;
}

export function HoldingCard({ holding, onPress }: HoldingCardProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatMoney, formatPercent, formatPrice, formatQuantity } = useFormat();
  const { asset, price, averageCost, weight } = holding;
  // Fractions of a cent matter only for a cheap unit.
  const formatAverageCost = Number(averageCost) < 10 ? formatPrice : formatMoney;
  return (
    <Card onPress={onPress} testID="holding">
      <EntityRow
        leading={<AssetMonogram name={asset.name} type={asset.type} />}
        title={asset.name}
        subtitle={`${formatQuantity(holding.quantity)} × ${formatPrice(price?.value, { currency: price?.currency })}`}
      >
        <Amount value={holding.valueEur} variant="figureSmall" hideCents />
        <Amount value={holding.unrealisedGainEur} kind="change" variant="captionMedium" hideCents />
      </EntityRow>
      <PillRow>
        <ChangePill rate={holding.unrealisedGainRate} />
        {averageCost !== null && (
          <Pill
            label={t('holdings.averageCost', {
              price: formatAverageCost(averageCost, { currency: asset.currency }),
            })}
          />
        )}
        {weight !== null && (
          <Pill
            label={t('holdings.weight', {
              weight: formatPercent(weight, {
                maximumFractionDigits: Number(weight) < 0.1 ? 1 : 0,
              }),
            })}
          />
        )}
        <PriceStatusPill price={price} />
      </PillRow>
    </Card>
  );
}

/** Dates a price that is not a recent market close. */
function PriceStatusPill({ price }: { price: PriceResponse | null }): ReactElement | null {
  const { t } = useTranslation('tracker');
  const { formatDate } = useFormat();
  if (price === null)
    return <Pill tone="warning" icon="alert-outline" label={t('price.missing')} />;
  if (price.origin === 'source' && !price.isStale) return null;
  return (
    <Pill
      tone={price.isStale ? 'warning' : 'neutral'}
      icon="clock-outline"
      label={t(`price.origins.${price.origin}`, { date: formatDate(price.date) })}
    />
  );
}
