import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useImportAssets } from '@/api/imports';
import { ListGroup, SectionTitle, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { ImportAssetRow } from './ImportAssetRow';
import { needsConfirmation } from './needsConfirmation';

const PREVIEW_COUNT = 4;

/** The first assets to confirm, with a link to the rest. */
export function ImportAssetsPreview({ importId }: { importId: string }): ReactElement | null {
  const { t } = useTranslation(['imports', 'ui']);
  const references = useImportAssets(importId).data?.filter(needsConfirmation) ?? [];
  if (references.length === 0) return null;

  const seeAllAction = {
    label: t('ui:actions.seeAll'),
    onPress: () => router.push({ pathname: '/imports/[id]/assets', params: { id: importId } }),
  };
  return (
    <>
      <SectionTitle
        title={t('assets.title')}
        count={references.length}
        action={references.length > PREVIEW_COUNT ? seeAllAction : undefined}
      />
      <Text variant="description" style={styles.hint}>
        {t('assets.hint')}
      </Text>
      <ListGroup>
        {references.slice(0, PREVIEW_COUNT).map((reference) => (
          <ImportAssetRow key={reference.id} importId={importId} reference={reference} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -spacing.sm, paddingHorizontal: spacing.sm },
});
