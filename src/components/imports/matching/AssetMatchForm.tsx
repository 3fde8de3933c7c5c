import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import type { ImportAssetResponse } from '@/api/generated';
import { useChooseImportAsset } from '@/api/imports';
import { navigateBack } from '@/components';
import { FormScreen, FormSection, TextField } from '@/components/form';
import { AssetTypeField } from '@/components/ledger/AssetTypeField';
import { ASSET_TYPES, checkIsin } from '@/components/ledger/assetValues';
import { useTranslation } from '@/i18n';

import { ImportAssetField } from './ImportAssetField';

const matchSchema = z
  .object({ assetId: z.string(), type: z.enum(ASSET_TYPES), isin: z.string().trim() })
  .superRefine((values, context) => {
    if (values.assetId === '') checkIsin(values, context);
  });

interface AssetMatchFormProps {
  importId: string;
  reference: ImportAssetResponse;
}

/** Says which asset a name with no ISIN means: an existing one, or a new one with its type. */
export function AssetMatchForm({ importId, reference }: AssetMatchFormProps): ReactElement {
  const { t } = useTranslation(['imports', 'ledger', 'ui']);
  const chooseAsset = useChooseImportAsset(importId);
  const { id: referenceId, asset } = reference;
  const isMatched = asset.id !== referenceId;
  const form = useForm({
    resolver: zodResolver(matchSchema),
    defaultValues: {
      assetId: isMatched ? asset.id : '',
      type: asset.type,
      isin: isMatched ? '' : (asset.isin ?? ''),
    },
  });
  const { control } = form;
  const [selectedAssetId, selectedType] = useWatch({ control, name: ['assetId', 'type'] });

  async function saveMatch({ assetId, type, isin }: z.infer<typeof matchSchema>): Promise<void> {
    const newAsset = { type, isin: type === 'crypto' || isin === '' ? null : isin };
    await chooseAsset.mutateAsync({ referenceId, body: assetId ? { assetId } : newAsset });
    navigateBack();
  }

  return (
    <FormScreen title={reference.label} form={form} guardedAction="import" onSubmit={saveMatch}>
      <FormSection>
        <ImportAssetField
          control={control}
          name="assetId"
          importId={importId}
          label={t('assets.match')}
          hint={t('assets.matchHint')}
          emptyLabel={t('assets.newAsset')}
          excludedAssetId={referenceId}
        />
      </FormSection>
      {selectedAssetId === '' && (
        <FormSection>
          <AssetTypeField control={control} name="type" />
          {selectedType !== 'crypto' && (
            <TextField
              control={control}
              name="isin"
              label={t('ledger:assetForm.isin')}
              hint={t('ledger:assetForm.isinHint')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </FormSection>
      )}
    </FormScreen>
  );
}
