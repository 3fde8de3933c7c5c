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

  const totalledPositions = positions.filter(({ portfolioKind }) => portfolioKind !== 'simulated');
  const simulatedPositions = positions.filter(({ portfolioKind }) => portfolioKind === 'simulated');
  return (
    <>
      <SectionTitle title={t('asset.position')} />
      {total && (
        <Card>
          <PositionFigures
            label={
              totalledPositions.length === 1
                ? totalledPositions[0]?.portfolioName
                : t('home.totalValue')
            }
            position={total}
            currency={asset.currency}
          />
          {totalledPositions.length > 1 && (
            <>
              <Divider />
              {totalledPositions.map(({ portfolioId, portfolioName, quantity, valueEur }) => (
                <LabelValue
                  key={portfolioId}
                  label={portfolioName}
                  hint={t('holdings.quantity', { quantity: formatQuantity(quantity) })}
                >
                  <Amount value={valueEur} variant="bodyMedium" />
                </LabelValue>
              ))}
            </>
          )}
        </Card>
      )}
      {simulatedPositions.map((position) => (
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
  label: string | undefined;
  position: PositionResponse;
  currency: string;
}

function PositionFigures({ label, position, currency }: PositionFiguresProps): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <>
      <Column accessible gap="none">
        <Text variant="label">{label}</Text>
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
