import type { ReactElement } from 'react';

import type { OpenLotResponse } from '@/api/generated';
import { usePortfolios } from '@/api/portfolios';
import { Amount, Card, Pill, PillRow, Text } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { EntityRow } from '../EntityRow';
import { OwnershipPill } from '../OwnershipPill';

interface OpenLotCardProps {
  lot: OpenLotResponse;
  isSoldFirst: boolean;
}

export function OpenLotCard({ lot, isSoldFirst }: OpenLotCardProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatDate, formatPrice, formatQuantity } = useFormat();
  const portfolio = usePortfolios().data?.items.find(({ id }) => id === lot.portfolioId);
  const unitCost = formatPrice(lot.unitCost, { currency: lot.rate.currency });
  return (
    <Card testID="lot">
      <EntityRow
        title={formatDate(lot.purchaseDate)}
        subtitle={`${formatQuantity(lot.quantity)} × ${unitCost}`}
      >
        <Amount value={lot.costEur} variant="figureSmall" />
        <Text variant="caption">{t('figures.cost')}</Text>
      </EntityRow>
      <PillRow>
        {isSoldFirst && <Pill tone="accent" label={t('lots.soldFirst')} />}
        <Pill label={lot.portfolioName} />
        {portfolio && <OwnershipPill fraction={portfolio.ownershipFraction} />}
      </PillRow>
    </Card>
  );
}
