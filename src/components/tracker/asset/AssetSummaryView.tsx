import type { ReactElement, ReactNode } from 'react';

import type { AssetOverviewResponse } from '@/api/generated';
import { Button, ListGroup, ListRow, Notice, Pill, Row, ScreenScroll } from '@/components';
import { useProGate } from '@/components/account/useProGate';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { useEntryActions } from '../useEntryActions';
import { WashWindowCard } from '../WashWindowCard';
import { PositionSection } from './PositionSection';
import { PriceCard } from './PriceCard';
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
  const { isPro } = useProGate();
  const { addTransaction } = useEntryActions(portfolioId, assetId);
  const { addPriceAlert } = useAssetActions(assetId);
  return (
    <ScreenScroll>
      {header}
      <WashWindowCard assetId={assetId} portfolioId={portfolioId} />
      <PriceNotice overview={overview} />
      <PriceCard overview={overview} />
      <PositionSection overview={overview} />
      <ListGroup>
        <ListRow {...addPriceAlert} trailing={!isPro && <Pill label="Pro" tone="accent" />} />
        <ListRow {...addTransaction} />
      </ListGroup>
    </ScreenScroll>
  );
}

/** Offers a manual price or a price source when the price is not a recent market close. */
function PriceNotice({
  overview: { asset, price },
}: {
  overview: AssetOverviewResponse;
}): ReactElement | null {
  const { t } = useTranslation('tracker');
  const { formatDate } = useFormat();
  const { enterPrice, linkPriceSource } = useAssetActions(asset.id);
  if (price?.origin === 'source' && !price.isStale) return null;

  return (
    <Notice
      kind={price === null || price.isStale ? 'warning' : 'info'}
      icon="clock-outline"
      title={
        price ? t(`price.origins.${price.origin}`, { date: formatDate(price.date) }) : undefined
      }
      message={t(asset.quoteSourceId === null ? 'price.noSourceMessage' : 'price.staleMessage')}
    >
      <Row wrap gap="sm">
        {[enterPrice, linkPriceSource].map(({ label, onPress }) => (
          <Button key={label} label={label} variant="secondary" size="small" onPress={onPress} />
        ))}
      </Row>
    </Notice>
  );
}
