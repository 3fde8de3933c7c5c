import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useDeleteAsset, useMergeAsset, useUpdateAsset } from '@/api/assets';
import type { AssetResponse } from '@/api/generated';
import {
  confirmAction,
  ErrorNotice,
  ListGroup,
  ListRow,
  navigateBack,
  showToast,
} from '@/components';
import { FormScreen } from '@/components/form';
import { useTranslation } from '@/i18n';

import { AssetFields } from './AssetFields';
import {
  assetSchema,
  type AssetValues,
  buildAssetInput,
  convertToAssetValues,
} from './assetValues';
import { confirmDeletion } from './confirmDeletion';
import { pickAsset } from './pickAsset';

export function EditAssetForm({ asset }: { asset: AssetResponse }): ReactElement {
  const { t } = useTranslation('ledger');
  const updateAsset = useUpdateAsset();
  const mergeAsset = useMergeAsset();
  const deleteAsset = useDeleteAsset();
  const form = useForm({
    resolver: zodResolver(assetSchema),
    // A cached `asset` may be refreshed after the form has opened.
    values: convertToAssetValues(asset),
    resetOptions: { keepDirtyValues: true },
  });

  async function submitForm(values: AssetValues): Promise<void> {
    await updateAsset.mutateAsync({ assetId: asset.id, body: buildAssetInput(values) });
    showToast(t('assetForm.saved'));
    navigateBack();
  }

  async function confirmMerge(): Promise<void> {
    const target = await pickAsset({
      title: t('assetForm.merge'),
      isLimitedToOwnAssets: true,
      excludedAssetId: asset.id,
    });
    if (target === undefined) return;
    const isConfirmed = await confirmAction({
      title: t('assetForm.mergeTitle'),
      message: t('assetForm.mergeMessage', { name: asset.name, targetName: target.name }),
      confirmLabel: t('assetForm.mergeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mergeAsset.mutate(
      { assetId: asset.id, targetAssetId: target.id },
      { onSuccess: () => leaveAsset(t('assetForm.merged')) },
    );
  }

  async function requestDeletion(): Promise<boolean> {
    const isConfirmed = await confirmDeletion({
      title: t('portfolioForm.deleteTitle', { name: asset.name }),
      message: t('assetForm.deleteMessage'),
    });
    if (!isConfirmed) return false;
    await deleteAsset.mutateAsync(asset.id);
    leaveAsset(t('assetForm.deleted'));
    return true;
  }

  return (
    <FormScreen
      title={t('assetForm.editTitle')}
      form={form}
      onSubmit={submitForm}
      deleteAction={{ label: t('assetForm.delete'), onPress: requestDeletion }}
    >
      <AssetFields control={form.control} />
      <ListGroup>
        <ListRow
          icon="call-merge"
          label={t('assetForm.merge')}
          description={t('assetForm.mergeHint')}
          disabled={mergeAsset.isPending}
          onPress={() => void confirmMerge()}
        />
      </ListGroup>
      <ErrorNotice error={mergeAsset.error} />
    </FormScreen>
  );
}

/** Returns to the first tab, since the screen below the form shows an asset that no longer exists. */
function leaveAsset(message: string): void {
  showToast(message);
  router.dismissTo('/');
}
