import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ImportAssetResponse } from '@/api/generated';
import { useChooseImportAsset, useImportAssets } from '@/api/imports';
import { useWriteGuard } from '@/api/useWriteGuard';
import {
  ListGroup,
  ListRow,
  pickOption,
  Pill,
  SectionTitle,
  Text,
  useErrorToast,
} from '@/components';
import { ASSET_TYPES } from '@/components/ledger/assetValues';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

const PREVIEW_COUNT = 4;

/** A match by ISIN or coin symbol is certain. A new asset or a match by name is not. */
export function needsConfirmation({ isNew, isin, asset }: ImportAssetResponse): boolean {
  return isNew || (isin === null && asset.type !== 'crypto');
}

interface ImportAssetRowProps {
  importId: string;
  reference: ImportAssetResponse;
}

export function ImportAssetRow({ importId, reference }: ImportAssetRowProps): ReactElement {
  const { t } = useTranslation(['imports', 'ui']);
  const { checkCanWrite } = useWriteGuard('import');
  const chooseAsset = useChooseImportAsset(importId);
  const showError = useErrorToast();
  const { id: referenceId, label, isin, asset } = reference;

  function describeMatch(): string | undefined {
    // A reference that creates an asset gives it its own id.
    if (asset.id !== referenceId) return t('assets.matched', { name: asset.name });
    return isin ?? asset.isin ?? (asset.type === 'crypto' ? undefined : t('assets.noIsin'));
  }

  async function pickType(): Promise<void> {
    if (!checkCanWrite()) return;
    const options = ASSET_TYPES.filter((type) => type !== 'crypto').map((type) => ({
      value: type,
      label: t(`ui:assetTypes.${type}`),
    }));
    const type = await pickOption<typeof asset.type>({ title: label, value: asset.type, options });
    if (type) chooseAsset.mutate({ referenceId, body: { type } }, { onError: showError });
  }

  function openForm(): void {
    router.push({ pathname: '/imports/[id]/asset', params: { id: importId, referenceId } });
  }

  return (
    <ListRow
      label={label}
      description={describeMatch()}
      trailing={<Pill label={t(`ui:assetTypes.${asset.type}`)} tone="accent" />}
      onPress={isin === null ? openForm : () => void pickType()}
    />
  );
}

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
