import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { CurrencyField, FormSection, SelectField, TextField } from '@/components/form';
import { useTranslation } from '@/i18n';

import { AssetTypeField } from './AssetTypeField';
import { type AssetValues, WINDOW_LENGTHS } from './assetValues';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function AssetFields({ control }: { control: Control<AssetValues> }): ReactElement {
  const { t } = useTranslation('ledger');
  const isSecurity = useWatch({ control, name: 'type' }) !== 'crypto';

  return (
    <>
      <FormSection>
        <AssetTypeField control={control} name="type" />
        <TextField control={control} name="name" label={t('fields.name')} />
        {isSecurity && (
          <TextField
            {...CODE_INPUT_PROPS}
            control={control}
            name="isin"
            label={t('assetForm.isin')}
            hint={t('assetForm.isinHint')}
          />
        )}
        <TextField
          {...CODE_INPUT_PROPS}
          control={control}
          name="ticker"
          label={t(isSecurity ? 'assetForm.ticker' : 'assetForm.symbol')}
        />
        <CurrencyField control={control} name="currency" label={t('fields.currency')} />
      </FormSection>
      {isSecurity && (
        <FormSection title={t('portfolioForm.taxSection')}>
          <SelectField
            control={control}
            name="windowLength"
            label={t('assetForm.market')}
            hint={t('assetForm.marketHint')}
            options={WINDOW_LENGTHS.map((value) => ({
              value,
              ...t(`assetForm.markets.${value}`, { returnObjects: true }),
            }))}
          />
          <TextField
            {...CODE_INPUT_PROPS}
            control={control}
            name="country"
            label={t('assetForm.country')}
            hint={t('assetForm.countryHint')}
            maxLength={2}
          />
        </FormSection>
      )}
    </>
  );
}
