import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFollows } from '@/api/marketData';
import { EmptyState, IconButton, QueryState, ScreenFrame, ScreenList } from '@/components';
import { QuoteCard } from '@/components/tracker/QuoteCard';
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
