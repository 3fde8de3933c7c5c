import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { useErrorMessage } from '@/i18n/useErrorMessage';
import { useIsOffline } from '@/state/connectivity';
import { colors } from '@/theme';

import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { Notice } from './Notice';
import { Text } from './Text';

/** The part of a TanStack query result, plain or infinite, that decides what to show. */
export interface QueryResult<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <Column align="center" style={styles.loading}>
      <ActivityIndicator aria-label={t('query.loading')} size="large" color={colors.accent} />
      {message ? (
        <Text variant="description" align="center">
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** Shows a failure as a notice, for use inside a card or for one section of a screen. */
  isInline?: boolean;
  /** Omit in a list's header, where the rows show the data. */
  children?: (data: Data) => ReactNode;
}

/** Shows `children` once `query` has data, and until then its loading, offline or error state. */
export function QueryState<Data>({
  query,
  isInline,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation('ui');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const hasFailed = Boolean(query.error) && !query.isFetching;
  const retryAction = { label: t('actions.retry'), onPress: () => void query.refetch() };

  if (query.data !== undefined) {
    return (
      <>
        {/* While offline, the screen's banner already says that the data is not current. */}
        {hasFailed && !isOffline && (
          <Notice
            kind="warning"
            title={t('query.staleTitle')}
            message={getErrorMessage(query.error)}
            action={retryAction}
          />
        )}
        {children?.(query.data)}
      </>
    );
  }
  if (!hasFailed) return <LoadingState />;

  const failure = {
    icon: isOffline ? 'cloud-off-outline' : 'alert-circle-outline',
    title: t(isOffline ? 'query.offlineTitle' : 'query.errorTitle'),
    message: isOffline ? t('query.offlineMessage') : getErrorMessage(query.error),
    action: retryAction,
  } as const;
  if (isInline) return <Notice {...failure} kind={isOffline ? 'info' : 'error'} />;
  return <EmptyState {...failure} tone={isOffline ? 'accent' : 'negative'} />;
}

const styles = StyleSheet.create({
  loading: { paddingVertical: 64 },
});
