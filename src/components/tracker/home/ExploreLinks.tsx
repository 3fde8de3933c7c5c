import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, SectionTitle } from '@/components';
import { useTranslation } from '@/i18n';

import { FireCard } from '../fire/FireCard';

interface ExploreLinksProps {
  totalValueEur: string | null;
  hasTransactions: boolean;
}

export function ExploreLinks({ totalValueEur, hasTransactions }: ExploreLinksProps): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <>
      <SectionTitle title={t('home.explore')} />
      <FireCard currentCapitalEur={totalValueEur} />
      <ListGroup>
        {hasTransactions && (
          <ListRow
            icon="creation-outline"
            label={t('home.summary')}
            description={t('home.summaryHint')}
            onPress={() => router.push('/summary')}
          />
        )}
        <ListRow
          icon="newspaper-variant-outline"
          label={t('news.title')}
          description={t('home.newsHint')}
          onPress={() => router.push('/news')}
        />
        <ListRow
          icon="star-outline"
          label={t('following.title')}
          description={t('home.followingHint')}
          onPress={() => router.push('/following')}
        />
      </ListGroup>
    </>
  );
}
