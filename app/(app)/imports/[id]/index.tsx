import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useEffect } from 'react';

import type { ImportResponse, ImportStatus } from '@/api/generated';
import { useImport, useRefreshImport } from '@/api/imports';
import { QueryState, Screen } from '@/components';
import { CommittedScreen } from '@/components/imports/batch/CommittedScreen';
import { DiscardedScreen } from '@/components/imports/batch/DiscardedScreen';
import { FailedScreen } from '@/components/imports/batch/FailedScreen';
import { ParsingScreen } from '@/components/imports/batch/ParsingScreen';
import type { BatchProps } from '@/components/imports/BatchProps';
import { ReviewScreen } from '@/components/imports/review/ReviewScreen';
import { useTranslation } from '@/i18n';

const SCREENS: Record<ImportStatus, ComponentType<BatchProps>> = {
  parsing: ParsingScreen,
  review: ReviewScreen,
  committed: CommittedScreen,
  failed: FailedScreen,
  discarded: DiscardedScreen,
};

/** A row left out of a commit may also have gained a stored price since. */
function mayHaveChanged({ isOutdated, status, pendingErrorCount }: ImportResponse): boolean {
  return isOutdated || (status === 'committed' && pendingErrorCount > 0);
}

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useImport(id);
  const { mutate: refreshReview } = useRefreshImport(id);
  const needsRefresh = useIsFocused() && query.data !== undefined && mayHaveChanged(query.data);

  useEffect(() => {
    // A failure needs no message: the commit checks the review again.
    if (needsRefresh) refreshReview();
  }, [needsRefresh, refreshReview]);

  if (query.data === undefined) {
    return (
      <Screen title={t('result.title')}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const StatusScreen = SCREENS[query.data.status];
  return <StatusScreen batch={query.data} />;
}
