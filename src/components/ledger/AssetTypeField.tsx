import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type ControlledProps, SegmentedField } from '@/components/form';
import { useTranslation } from '@/i18n';

import { ASSET_TYPES } from './assetValues';

export function AssetTypeField<Values extends FieldValues, Output>(
  props: ControlledProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation(['ledger', 'ui']);
  return (
    <SegmentedField
      {...props}
      label={t('assetForm.type')}
      hint={t('assetForm.typeHint')}
      options={ASSET_TYPES.map((value) => ({ value, label: t(`ui:assetTypes.${value}`) }))}
    />
  );
}
