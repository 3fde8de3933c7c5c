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
  const { formatPercent, formatPrice, formatQuantity } = useFormat();
  const { asset, price, averageCost, weight } = holding;
  return (
    <Card onPress={onPress} testID="holding">
      <EntityRow
        leading={<AssetMonogram name={asset.name} type={asset.type} />}
        title={asset.name}
        subtitle={`${formatQuantity(holding.quantity)} × ${formatPrice(price?.value, { currency: price?.currency })}`}
      >
        <Amount value={holding.valueEur} variant="figureSmall" hideCents />
        <Amount value={holding.unrealisedGainEur} kind="change" variant="captionMedium" />
      </EntityRow>
      <PillRow>
        <ChangePill rate={holding.unrealisedGainRate} />
        {averageCost !== null && (
          <Pill
            label={t('holdings.averageCost', {
              price: formatPrice(averageCost, { currency: asset.currency }),
            })}
          />
        )}
        {weight !== null && (
          <Pill
            label={t('holdings.weight', {
              weight: formatPercent(weight, { maximumFractionDigits: 1 }),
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
