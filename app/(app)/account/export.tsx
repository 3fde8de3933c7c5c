import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ExportTarget, useShareExport } from '@/api/account';
import { usePortfolios } from '@/api/portfolios';
import { useWriteGuard } from '@/api/useWriteGuard';
import {
  Button,
  Card,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  Screen,
  Text,
  useErrorToast,
} from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { colors } from '@/theme';

export default function DataExportScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { formatNumber } = useFormat();
  const showErrorToast = useErrorToast();
  const { offlineMessage } = useWriteGuard('export');
  const portfoliosQuery = usePortfolios();
  const sharing = useShareExport();
  const portfolios = portfoliosQuery.data?.items ?? [];
  const pendingTarget = sharing.isPending ? sharing.variables : null;
  const isDisabled = offlineMessage !== null || sharing.isPending;

  function shareExport(target: ExportTarget): void {
    sharing.mutate(target, { onError: showErrorToast });
  }

  return (
    <Screen title={t('export.title')}>
      {offlineMessage !== null && <Notice kind="warning" message={offlineMessage} />}
      <Card>
        <Text role="heading" variant="subheading">
          {t('export.accountTitle')}
        </Text>
        <Text variant="description">{t('export.accountDescription')}</Text>
        <Button
          label={t('export.accountAction')}
          icon="tray-arrow-down"
          isLoading={pendingTarget?.kind === 'account'}
          disabled={isDisabled}
          onPress={() => shareExport({ kind: 'account' })}
        />
      </Card>
      <QueryState query={portfoliosQuery} />
      {portfolios.length > 0 && (
        <>
          <ListGroup title={t('export.portfoliosTitle')}>
            {portfolios.map(({ id, name, transactionCount: count }) => (
              <ListRow
                key={id}
                icon="file-table-outline"
                label={name}
                description={t('export.transactionCount', { count, total: formatNumber(count) })}
                trailing={
                  pendingTarget?.kind === 'portfolio' && pendingTarget.portfolioId === id ? (
                    <ActivityIndicator color={colors.accent} />
                  ) : (
                    <Icon name="tray-arrow-down" tone="accent" />
                  )
                }
                hasChevron={false}
                disabled={isDisabled}
                onPress={() => shareExport({ kind: 'portfolio', portfolioId: id })}
              />
            ))}
          </ListGroup>
          <Text variant="caption" align="center">
            {t('export.portfoliosNote')}
          </Text>
        </>
      )}
      <Notice icon="lock-open-variant-outline" message={t('export.unencryptedNote')} />
    </Screen>
  );
}
