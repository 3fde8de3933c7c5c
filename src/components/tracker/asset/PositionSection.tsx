import type { ReactElement } from 'react';

import type { AssetOverviewResponse, PositionResponse } from '@/api/generated';
import {
  Amount,
  Card,
  Column,
  Divider,
  LabelValue,
  Price,
  Quantity,
  SectionTitle,
  Text,
} from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { ChangeLine } from '../ChangeLine';

/** The units held in total, and apart from them those in each simulated portfolio. */
export function PositionSection({
  overview,
}: {
  overview: AssetOverviewResponse;
}): ReactElement | null {
  const { t } = useTranslation('tracker');
  const { formatQuantity } = useFormat();
  const { asset, total, positions } = overview;
  if (positions.length === 0) return null;

  const counted = positions.filter(({ portfolioKind }) => portfolioKind !== 'simulated');
  const simulated = positions.filter(({ portfolioKind }) => portfolioKind === 'simulated');
  return (
    <>
      <SectionTitle title={t('asset.position')} />
      {total && (
        <Card>
          <PositionFigures
            label={counted.map(({ portfolioName }) => portfolioName).join(' + ')}
            position={total}
            currency={asset.currency}
          />
          {counted.length > 1 && (
            <>
              <Divider />
              {counted.map(({ portfolioId, portfolioName, quantity, valueEur }) => (
                <LabelValue
                  key={portfolioId}
                  label={portfolioName}
                  hint={`${t('figures.quantity')}: ${formatQuantity(quantity)}`}
                >
                  <Amount value={valueEur} variant="bodyMedium" />
                </LabelValue>
              ))}
            </>
          )}
        </Card>
      )}
      {simulated.map((position) => (
        <Card key={position.portfolioId}>
          <PositionFigures
            label={t('asset.simulatedPosition', { name: position.portfolioName })}
            position={position}
            currency={asset.currency}
          />
        </Card>
      ))}
    </>
  );
}

interface PositionFiguresProps {
  label: string;
  position: PositionResponse;
  currency: string;
}

function PositionFigures({ label, position, currency }: PositionFiguresProps): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <>
      <Column accessible gap="none">
        <Text variant="label" numberOfLines={1}>
          {label}
        </Text>
        <Amount value={position.valueEur} variant="figureLarge" />
        {position.unrealisedGainEur !== null && (
          <ChangeLine
            amountEur={position.unrealisedGainEur}
            rate={position.unrealisedGainRate}
            caption={t('asset.unrealised')}
          />
        )}
      </Column>
      <Divider />
      <LabelValue label={t('figures.quantity')}>
        <Quantity value={position.quantity} variant="bodyMedium" />
      </LabelValue>
      <LabelValue label={t('figures.averageCost')} hint={t('explanations.averageCost')}>
        <Price value={position.averageCost} currency={currency} variant="bodyMedium" />
      </LabelValue>
      <LabelValue label={t('figures.cost')}>
        <Amount value={position.costEur} variant="bodyMedium" />
      </LabelValue>
    </>
  );
}
