import { useState, type ReactElement } from 'react';

import type { AssetOverviewResponse, OpenLotResponse } from '@/api/generated';
import { usePortfolios } from '@/api/portfolios';
import { useOpenLots } from '@/api/taxOverview';
import {
  Amount,
  Card,
  ChipTrack,
  EmptyState,
  Notice,
  Pill,
  PillRow,
  QueryState,
  ScreenList,
  Text,
  type Choice,
} from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { EntityRow } from '../EntityRow';
import { getTaxScopeId } from '../taxScope';

interface OpenLotListProps {
  overview: AssetOverviewResponse;
  portfolioId: string | undefined;
}

/** The open lots of one tax scope, with a choice of scope when the asset is held in several. */
export function OpenLotList({ overview, portfolioId }: OpenLotListProps): ReactElement {
  const { t } = useTranslation('tracker');
  const portfolios = usePortfolios().data?.items;
  const [chosenScopeId, setChosenScopeId] = useState<string | null>();
  const scopeId =
    chosenScopeId === undefined ? getTaxScopeId(portfolios, portfolioId) : chosenScopeId;
  const lots = useOpenLots(overview.asset.id, scopeId ?? undefined);

  const scopes = new Map<string | null, Choice<string | null>>();
  for (const position of overview.positions) {
    const value = getTaxScopeId(portfolios, position.portfolioId);
    scopes.set(value, {
      value,
      label: value === null ? t('lots.ownReturn') : position.portfolioName,
    });
  }

  return (
    <ScreenList
      data={lots.data}
      keyExtractor={(_lot, index) => String(index)}
      renderItem={({ item, index }) => <LotCard lot={item} isSoldFirst={index === 0} />}
      pagination={lots}
      header={
        <>
          {scopes.size > 1 && (
            <ChipTrack
              label={t('home.portfolios')}
              options={[...scopes.values()]}
              value={scopeId}
              onChange={setChosenScopeId}
            />
          )}
          <QueryState query={lots}>
            {(items) => items.length > 0 && <Notice message={t('explanations.fifo')} />}
          </QueryState>
        </>
      }
      empty={
        <EmptyState
          icon="layers-outline"
          title={t('lots.emptyTitle')}
          message={t('lots.emptyMessage')}
        />
      }
    />
  );
}

function LotCard({
  lot,
  isSoldFirst,
}: {
  lot: OpenLotResponse;
  isSoldFirst: boolean;
}): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatDate, formatPrice, formatQuantity } = useFormat();
  return (
    <Card testID="lot">
      <EntityRow
        title={formatDate(lot.purchaseDate)}
        subtitle={`${formatQuantity(lot.quantity)} × ${formatPrice(lot.unitCost, { currency: lot.rate.currency })}`}
      >
        <Amount value={lot.costEur} variant="figureSmall" />
        <Text variant="caption" numberOfLines={1}>
          {lot.portfolioName}
        </Text>
      </EntityRow>
      {isSoldFirst && (
        <PillRow>
          <Pill tone="accent" label={t('lots.soldFirst')} />
        </PillRow>
      )}
    </Card>
  );
}
