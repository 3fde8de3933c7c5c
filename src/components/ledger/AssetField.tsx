import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAsset } from '@/api/assets';
import type { AssetResponse, AssetType } from '@/api/generated';
import { type ControlledProps, PickerInput, useField } from '@/components/form';
import { useTranslation } from '@/i18n';

import { pickAsset } from './pickAsset';

interface AssetFieldProps {
  label: string;
  hint?: string;
  assetType?: AssetType;
  onSelect?: (asset: AssetResponse) => void;
}

/** The form value is an asset's id, or the empty string. */
export function AssetField<Values extends FieldValues, Output>({
  control,
  name,
  assetType,
  onSelect,
  ...fieldProps
}: ControlledProps<Values, Output> & AssetFieldProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { value, onChange, error } = useField({ control, name });
  const { data: asset } = useAsset(value);

  async function openPicker(): Promise<void> {
    const selectedAsset = await pickAsset({ title: fieldProps.label, type: assetType });
    if (selectedAsset === undefined) return;
    onChange(selectedAsset.id);
    onSelect?.(selectedAsset);
  }

  return (
    <PickerInput
      {...fieldProps}
      error={error}
      value={asset?.name}
      placeholder={t('assetPicker.search')}
      icon="magnify"
      onPress={() => void openPicker()}
    />
  );
}
