import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useCreateAsset } from '@/api/assets';
import { FormScreen } from '@/components/form';
import { useTranslation } from '@/i18n';

import { AssetFields } from './AssetFields';
import { assetSchema, buildAssetInput, convertToAssetValues } from './assetValues';
import { newAssetChannel } from './pickAsset';

/** Opened by `pickAsset`, which receives the created asset. */
export function NewAssetForm(): ReactElement {
  const { t } = useTranslation('ledger');
  const { request, closeSheet } = newAssetChannel.useSheetRequest();
  const createAsset = useCreateAsset();
  const form = useForm({
    resolver: zodResolver(assetSchema),
    defaultValues: convertToAssetValues(request ?? {}),
  });

  return (
    <FormScreen
      title={t('assetForm.newTitle')}
      form={form}
      onSubmit={async (values) =>
        closeSheet(await createAsset.mutateAsync(buildAssetInput(values)))
      }
    >
      <AssetFields control={form.control} />
    </FormScreen>
  );
}
