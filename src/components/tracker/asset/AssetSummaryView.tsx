import type { ReactElement, ReactNode } from 'react';

import type { AssetOverviewResponse } from '@/api/generated';
import { ListGroup, ListRow, Pill, ScreenScroll } from '@/components';
import { useIsPro } from '@/components/account/proGate';

import { useAssetTaxScopes } from '../taxScope';
import { useEntryActions } from '../useEntryActions';
import { WashWindowCard } from '../WashWindowCard';
import { PositionSection } from './PositionSection';
import { PriceCard } from './PriceCard';
import { PriceNotice } from './PriceNotice';
import { useAssetActions } from './useAssetActions';

interface AssetSummaryViewProps {
  overview: AssetOverviewResponse;
  portfolioId: string | undefined;
  header: ReactNode;
}

export function AssetSummaryView({
  overview,
  portfolioId,
  header,
}: AssetSummaryViewProps): ReactElement {
  const assetId = overview.asset.id;
  const isPro = useIsPro();
  const taxScopes = useAssetTaxScopes(overview.positions, portfolioId);
  const { addTransaction } = useEntryActions(portfolioId, assetId);
  const { addPriceAlert } = useAssetActions(assetId);
  return (
    <ScreenScroll>
      {header}
      {taxScopes.map((scope) => (
        <WashWindowCard key={scope.portfolioId ?? 'ownReturn'} assetId={assetId} scope={scope} />
      ))}
      <PriceNotice asset={overview.asset} price={overview.price} />
      <PriceCard overview={overview} />
      <PositionSection overview={overview} />
      <ListGroup>
        <ListRow {...addPriceAlert} trailing={!isPro && <Pill label="Pro" tone="accent" />} />
        <ListRow {...addTransaction} />
      </ListGroup>
    </ScreenScroll>
  );
}
