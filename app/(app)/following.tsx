import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { QuotedAssetResponse } from '@/api/generated';
import { useFollows } from '@/api/marketData';
import {
  AssetMonogram,
  Card,
  EmptyState,
  IconButton,
  Percent,
  Price,
  QueryState,
  ScreenFrame,
  ScreenList,
  Text,
} from '@/components';
import { EntityRow } from '@/components/tracker/EntityRow';
import { openAsset } from '@/components/tracker/openAsset';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

export default function FollowingScreen(): ReactElement {
  const { t } = useTranslation('tracker');
  const follows = useFollows();
  const searchAction = { label: t('search.title'), onPress: () => router.push('/search') };
  return (
    <ScreenFrame
      title={t('following.title')}
      actions={<IconButton icon="magnify" {...searchAction} />}
    >
      <ScreenList
        data={follows.data}
        keyExtractor={({ asset }) => asset.id}
        renderItem={({ item }) => <QuoteCard {...item} />}
        pagination={follows}
        header={<QueryState query={follows} />}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('following.emptyTitle')}
            message={t('following.emptyMessage')}
            action={searchAction}
          />
        }
      />
    </ScreenFrame>
  );
}

function QuoteCard({ asset, price, dayChangeRate }: QuotedAssetResponse): ReactElement {
  const { t } = useTranslation('ui');
  const { formatDate } = useFormat();
  return (
    <Card onPress={() => openAsset(asset.id)}>
      <EntityRow
        leading={<AssetMonogram name={asset.name} type={asset.type} />}
        title={asset.name}
        subtitle={[t(`assetTypes.${asset.type}`), asset.ticker].filter(Boolean).join(' · ')}
      >
        <Price value={price?.value} currency={price?.currency} variant="figureSmall" />
        {dayChangeRate !== null && (
          <Percent value={dayChangeRate} kind="change" variant="captionMedium" />
        )}
        {dayChangeRate === null && price && <Text variant="caption">{formatDate(price.date)}</Text>}
      </EntityRow>
    </Card>
  );
}
