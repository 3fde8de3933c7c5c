import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { AssetResponse } from '@/api/generated';
import { useImportAssets } from '@/api/imports';
import { type PickerOption, pickOption } from '@/components';
import { type ControlledProps, PickerInput, useField } from '@/components/form';
import { pickAsset } from '@/components/ledger/pickAsset';
import { useTranslation } from '@/i18n';

const SEARCH_OPTION_VALUE = 'search';

interface ImportAssetFieldProps {
  importId: string;
  label: string;
  hint?: string;
  /** Offers the empty value under this label. */
  emptyLabel?: string;
  excludedAssetId?: string;
}

/** Chooses among the assets of an import, which may not exist yet, or any other asset. */
export function ImportAssetField<Values extends FieldValues, Output>({
  control,
  name,
  importId,
  emptyLabel,
  excludedAssetId,
  ...fieldProps
}: ControlledProps<Values, Output> & ImportAssetFieldProps): ReactElement {
  const { t } = useTranslation(['imports', 'ui']);
  const { value, onChange, error } = useField({ control, name });
  const [foundAssets, setFoundAssets] = useState<AssetResponse[]>([]);
  const importAssets = useImportAssets(importId).data?.map(({ asset }) => asset) ?? [];
  const assetById = new Map([...foundAssets, ...importAssets].map((asset) => [asset.id, asset]));

  async function openPicker(): Promise<void> {
    const options: PickerOption<string>[] = [
      ...(emptyLabel ? [{ value: '', label: emptyLabel, icon: 'plus' as const }] : []),
      { value: SEARCH_OPTION_VALUE, label: t('assets.search'), icon: 'magnify' },
      ...[...assetById.values()]
        .filter((asset) => asset.id !== excludedAssetId)
        .map((asset) => ({ value: asset.id, label: asset.name, description: asset.isin ?? '' })),
    ];
    const choice = await pickOption<string>({ title: fieldProps.label, value, options });
    if (choice === SEARCH_OPTION_VALUE) await searchAsset();
    else if (choice !== undefined) onChange(choice);
  }

  async function searchAsset(): Promise<void> {
    const asset = await pickAsset({ title: fieldProps.label });
    if (asset === undefined) return;
    setFoundAssets([asset]);
    onChange(asset.id);
  }

  return (
    <PickerInput
      {...fieldProps}
      error={error}
      value={assetById.get(value)?.name ?? emptyLabel}
      placeholder={t('ui:picker.placeholder')}
      onPress={() => void openPicker()}
    />
  );
}
