import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ImportAssetResponse } from '@/api/generated';
import { useChooseImportAsset } from '@/api/imports';
import { useWriteGuard } from '@/api/useWriteGuard';
import { ListRow, pickOption, Pill, useErrorToast } from '@/components';
import { ASSET_TYPES } from '@/components/ledger/assetValues';
import { useTranslation } from '@/i18n';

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
    if (asset.type === 'crypto' || label === isin) return undefined;
    return isin ?? asset.isin ?? t('assets.noIsin');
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
