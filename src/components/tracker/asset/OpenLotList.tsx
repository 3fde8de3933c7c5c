import { useState, type ReactElement } from 'react';

import type { AssetOverviewResponse } from '@/api/generated';
import { useOpenLots } from '@/api/openLots';
import { ChipTrack, EmptyState, Notice, QueryState, ScreenList } from '@/components';
import { useTranslation } from '@/i18n';

import { useAssetTaxScopes } from '../taxScope';
import { OpenLotCard } from './OpenLotCard';

interface OpenLotListProps {
  overview: AssetOverviewResponse;
  /** Selects the initial tax scope. */
  portfolioId: string | undefined;
}

/** The open lots of one tax scope, with a choice of scope when the asset has several. */
export function OpenLotList({ overview, portfolioId }: OpenLotListProps): ReactElement {
  const { t } = useTranslation('tracker');
  const scopes = useAssetTaxScopes(overview.positions, portfolioId);
  const [selectedId, setSelectedId] = useState(portfolioId ?? null);
  const scopeId = scopes.find((scope) => scope.portfolioId === selectedId)?.portfolioId;
  const lots = useOpenLots(overview.asset.id, scopeId);

  return (
    <ScreenList
      data={lots.data}
      keyExtractor={(_lot, index) => String(index)}
      renderItem={({ item, index }) => <OpenLotCard lot={item} isSoldFirst={index === 0} />}
      pagination={lots}
      header={
        <>
          {scopes.length > 1 && (
            <ChipTrack
              label={t('home.portfolios')}
              options={scopes.map((scope) => ({
                value: scope.portfolioId ?? null,
                label: scope.portfolioName ?? t('lots.ownReturn'),
              }))}
              value={scopeId ?? null}
              onChange={setSelectedId}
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
