import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { NewsItemResponse } from '@/api/generated';
import { useNews } from '@/api/marketData';
import {
  Card,
  Column,
  EmptyState,
  Icon,
  QueryState,
  Row,
  ScreenList,
  showToast,
  Text,
} from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

/** The news of one asset, or without `assetId` of every held and followed asset. */
export function NewsList({ assetId }: { assetId?: string }): ReactElement {
  const { t } = useTranslation('tracker');
  const news = useNews(assetId);
  const isFeed = assetId === undefined;
  return (
    <ScreenList
      data={news.data}
      keyExtractor={(item) => `${item.id}:${item.assetId}`}
      renderItem={({ item }) => <NewsCard item={item} hasAssetName={isFeed} />}
      pagination={news}
      header={<QueryState query={news} />}
      empty={
        <EmptyState
          icon="newspaper-variant-outline"
          title={t('news.emptyTitle')}
          message={t(isFeed ? 'news.emptyFeedMessage' : 'news.emptyAssetMessage')}
          action={
            isFeed ? { label: t('search.title'), onPress: () => router.push('/search') } : undefined
          }
        />
      }
    />
  );
}

function NewsCard({
  item,
  hasAssetName,
}: {
  item: NewsItemResponse;
  hasAssetName: boolean;
}): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatDate } = useFormat();

  function openArticle(): void {
    Linking.openURL(item.url).catch(() => showToast(t('news.openFailed'), 'error'));
  }

  return (
    <Card onPress={openArticle}>
      <Column gap="xs">
        {hasAssetName && (
          <Text variant="labelStrong" tone="accent" numberOfLines={1}>
            {item.assetName}
          </Text>
        )}
        <Text variant="bodyMedium" numberOfLines={4}>
          {item.title}
        </Text>
        <Row gap="sm">
          <Column fill>
            <Text variant="caption">
              {[item.publisher, formatDate(item.publishedAt, 'dateTime')]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Column>
          <Icon name="open-in-new" size={16} tone="outline" />
        </Row>
      </Column>
    </Card>
  );
}
