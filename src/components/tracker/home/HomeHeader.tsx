import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, PrivacyButton, Row, showActionMenu, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { useEntryActions } from '../useEntryActions';
import { HeroBackdrop } from './HeroBackdrop';
import { useNewPortfolio } from './useNewPortfolio';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('tracker');
  const { importStatement, addTransaction, openImportHistory } = useEntryActions();
  const startNewPortfolio = useNewPortfolio();

  function openAddMenu(): void {
    showActionMenu({
      title: t('home.add'),
      actions: [
        importStatement,
        addTransaction,
        {
          icon: 'briefcase-plus-outline',
          ...t('menu.newPortfolio', { returnObjects: true }),
          onPress: startNewPortfolio,
        },
        openImportHistory,
      ],
    });
  }

  return (
    <Row gap="sm">
      <HeroBackdrop />
      <Text
        role="heading"
        variant="wordmark"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.wordmark}
      >
        Plusvalo
      </Text>
      <PrivacyButton />
      <IconButton icon="magnify" label={t('search.title')} onPress={() => router.push('/search')} />
      <IconButton icon="plus" label={t('home.add')} variant="primary" onPress={openAddMenu} />
    </Row>
  );
}

const styles = StyleSheet.create({
  wordmark: { flex: 1, marginLeft: spacing.xs },
});
