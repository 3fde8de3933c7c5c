import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAssetOverview } from '@/api/marketData';
import { Button, QueryState, Screen, ScreenFrame, SectionTabs } from '@/components';
import { TransactionList } from '@/components/ledger/TransactionList';
import { AssetHeaderActions } from '@/components/tracker/asset/AssetHeaderActions';
import { AssetSummaryView } from '@/components/tracker/asset/AssetSummaryView';
import { OpenLotList } from '@/components/tracker/asset/OpenLotList';
import { NewsList } from '@/components/tracker/NewsList';
import { useTranslation } from '@/i18n';

const TABS = ['summary', 'lots', 'transactions', 'news'] as const;

export default function AssetScreen(): ReactElement {
  const { t } = useTranslation(['tracker', 'ui']);
  const params = useLocalSearchParams<{ id: string; portfolioId?: string }>();
  const query = useAssetOverview(params.id);
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary');
  const overview = query.data;

  if (!overview) {
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    );
  }

  const { asset, positions } = overview;
  const position =
    positions.find((candidate) => candidate.portfolioId === params.portfolioId) ??
    positions.find((candidate) => candidate.portfolioKind === 'real') ??
    positions[0];
  const portfolioId = params.portfolioId ?? position?.portfolioId;
  return (
    <ScreenFrame
      title={asset.name}
      subtitle={[t(`ui:assetTypes.${asset.type}`), asset.ticker ?? asset.isin]
        .filter(Boolean)
        .join(' · ')}
      actions={<AssetHeaderActions overview={overview} portfolioId={portfolioId} />}
      toolbar={
        <SectionTabs
          label={t('sections')}
          options={TABS.map((value) => ({ value, label: t(`asset.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        position &&
        (tab === 'summary' || tab === 'lots') && (
          <Button
            icon="calculator-variant-outline"
            label={t('asset.simulateSale')}
            onPress={() =>
              router.push({
                pathname: '/simulator',
                params: { assetId: asset.id, portfolioId: position.portfolioId },
              })
            }
          />
        )
      }
    >
      {tab === 'summary' && (
        <AssetSummaryView
          overview={overview}
          portfolioId={portfolioId}
          header={<QueryState query={query} />}
        />
      )}
      {tab === 'lots' && <OpenLotList overview={overview} portfolioId={portfolioId} />}
      {tab === 'transactions' && <TransactionList assetId={asset.id} />}
      {tab === 'news' && <NewsList assetId={asset.id} />}
    </ScreenFrame>
  );
}
