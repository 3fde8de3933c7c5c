import type { ReactElement } from 'react';

import type { HoldingResponse, PriceResponse } from '@/api/generated';
import { Amount, AssetMonogram, Card, Pill, PillRow } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { ChangePill } from '../ChangePill';
import { EntityRow } from '../EntityRow';
import { isRecentClose } from '../isRecentClose';
import { useDayCaption } from '../useDayCaption';

const MIN_VALUE_WITHOUT_CENTS = 100;
/** Below this average cost, fractions of a cent are shown. */
const MIN_COST_IN_WHOLE_CENTS = 10;
const MIN_SHOWN_WEIGHT = 0.001;

interface HoldingCardProps {
  holding: HoldingResponse;
  /** The change shown under the value. */
  change: 'unrealisedGain' | 'dayChange';
  onPress: () => void;
}

export function HoldingCard({ holding, change, onPress }: HoldingCardProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatMoney, formatPrice, formatQuantity } = useFormat();
  const { asset, price, averageCost, valueEur, weight } = holding;
  const dayCaption = useDayCaption(price?.date);
  const quantity = formatQuantity(holding.quantity);
  const changeEur = holding[`${change}Eur`];
  const hideCents = Number(valueEur) >= MIN_VALUE_WITHOUT_CENTS;
  const formatAverageCost =
    Number(averageCost) < MIN_COST_IN_WHOLE_CENTS ? formatPrice : formatMoney;

  return (
    <Card onPress={onPress} testID="holding">
      <EntityRow
        leading={<AssetMonogram name={asset.name} type={asset.type} />}
        title={asset.name}
        subtitle={
          price
            ? `${quantity} × ${formatPrice(price.value, { currency: price.currency })}`
            : t('holdings.quantity', { quantity })
        }
      >
        <Amount value={valueEur} variant="figureSmall" hideCents={hideCents} />
        {changeEur !== null && (
          <Amount
            value={changeEur}
            kind="change"
            variant="captionMedium"
            hideCents={hideCents && change === 'unrealisedGain'}
          />
        )}
      </EntityRow>
      <PillRow>
        <ChangePill
          rate={holding[`${change}Rate`]}
          caption={change === 'dayChange' ? dayCaption : undefined}
        />
        {averageCost !== null && (
          <Pill
            label={t('holdings.averageCost', {
              price: formatAverageCost(averageCost, { currency: asset.currency }),
            })}
          />
        )}
        {weight !== null && <WeightPill weight={weight} />}
        <PriceStatusPill price={price} />
      </PillRow>
    </Card>
  );
}

function WeightPill({ weight }: { weight: string }): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatPercent } = useFormat();
  const percentage =
    Number(weight) < MIN_SHOWN_WEIGHT
      ? `<${formatPercent(MIN_SHOWN_WEIGHT)}`
      : formatPercent(weight, { maximumFractionDigits: 1 });
  return <Pill label={t('holdings.weight', { weight: percentage })} />;
}

/** Dates a price that is not a recent market close. */
function PriceStatusPill({ price }: { price: PriceResponse | null }): ReactElement | null {
  const { t } = useTranslation('tracker');
  const { formatDate } = useFormat();
  if (price === null) {
    return <Pill tone="warning" icon="alert-outline" label={t('price.missing')} />;
  }
  if (isRecentClose(price)) return null;
  return (
    <Pill
      tone={price.isStale ? 'warning' : 'neutral'}
      icon="clock-outline"
      label={t(`price.origins.${price.origin}`, { date: formatDate(price.date) })}
    />
  );
}
