import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { useAssetOverview } from '@/api/marketData';
import { usePortfolios } from '@/api/portfolios';
import { Notice } from '@/components';
import {
  DecimalField,
  FormSection,
  isDecimal,
  SegmentedField,
  SelectField,
} from '@/components/form';
import { AssetField } from '@/components/ledger/AssetField';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { ALL_PORTFOLIOS, PRICE_KINDS, type RuleFormValues } from './ruleFormValues';

interface RuleFieldsProps {
  control: Control<RuleFormValues>;
}

function isThresholdReached(
  kind: RuleFormValues['priceKind'],
  threshold: string,
  price: string,
): boolean {
  if (!isDecimal(threshold)) return false;
  const difference = Number(price) - Number(threshold);
  return kind === 'price_above' ? difference >= 0 : difference <= 0;
}

export function PriceRuleFields({ control }: RuleFieldsProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatPrice } = useFormat();
  const [assetId, kind, threshold] = useWatch({ control, name: ['assetId', 'priceKind', 'price'] });
  const { data: overview } = useAssetOverview(assetId);
  const price = overview?.price;
  const currentPrice = price && price.origin !== 'trade' && !price.isStale ? price : undefined;
  const priceText = formatPrice(currentPrice?.value, { currency: currentPrice?.currency });
  // The threshold is in the asset's currency, and its price source may quote in another.
  const isInAssetCurrency = currentPrice && currentPrice.currency === overview?.asset.currency;

  return (
    <>
      <FormSection>
        <AssetField control={control} name="assetId" label={t('form.asset')} />
        <SegmentedField
          control={control}
          name="priceKind"
          label={t('form.direction')}
          options={PRICE_KINDS.map((value) => ({ value, label: t(`form.directions.${value}`) }))}
        />
        <DecimalField
          control={control}
          name="price"
          label={t('form.price')}
          unit={overview?.asset.currency}
          hint={currentPrice && t('form.currentPrice', { price: priceText })}
        />
      </FormSection>
      {overview && !currentPrice && <Notice kind="warning" message={t('form.noCurrentPrice')} />}
      {isInAssetCurrency && isThresholdReached(kind, threshold, currentPrice.value) && (
        <Notice message={t('form.alreadyReached')} />
      )}
    </>
  );
}

export function DropRuleFields({ control }: RuleFieldsProps): ReactElement {
  const { t } = useTranslation('alerts');
  const portfolios = usePortfolios().data?.items ?? [];
  return (
    <FormSection>
      <SelectField
        control={control}
        name="portfolioId"
        label={t('form.portfolio')}
        options={[
          { value: ALL_PORTFOLIOS, label: t('allPortfolios'), description: t('form.allHint') },
          ...portfolios.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <DecimalField
        control={control}
        name="dropPercent"
        label={t('form.drop')}
        hint={t('form.dropHint')}
        unit="%"
        isPublic
      />
    </FormSection>
  );
}
