import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { AssetResponse, FeeKind, PortfolioResponse } from '@/api/generated';
import { Notice } from '@/components';
import { CurrencyField, DecimalField, SelectField, TextField } from '@/components/form';
import { useTranslation } from '@/i18n';

import { AssetField } from './AssetField';
import { EurRateField } from './EurRateField';
import { getFieldLabel } from './getFieldLabel';
import type { TransactionValues } from './transactionSchema';
import {
  type DecimalFieldName,
  type FieldName,
  isOptionalMainField,
  typeDefinitions,
} from './transactionTypes';

const FEE_KINDS: FeeKind[] = ['custody', 'transaction_tax', 'other'];
const PUBLIC_FIELDS: DecimalFieldName[] = ['oldUnits', 'newUnits', 'costPercent'];

interface TransactionFieldProps {
  control: Control<TransactionValues>;
  name: FieldName;
  portfolios: PortfolioResponse[];
  onAssetSelect?: (asset: AssetResponse) => void;
}

export function TransactionField({
  control,
  name,
  portfolios,
  onAssetSelect,
}: TransactionFieldProps): ReactElement {
  const { t } = useTranslation('ledger');
  const [type, feeKind, portfolioId, currency, feeCurrency] = useWatch({
    control,
    name: ['type', 'kind', 'portfolioId', 'currency', 'feeCurrency'],
  });
  const hints: Partial<Record<FieldName, string>> = t('fieldHints', { returnObjects: true });
  const label = getFieldLabel(name, type);
  const props = {
    control,
    name,
    label: isOptionalMainField(name, type, feeKind)
      ? t('transactionForm.optionalLabel', { label })
      : label,
    hint: hints[name],
  };
  const { assetType } = typeDefinitions[type];

  switch (name) {
    case 'assetId':
      return <AssetField {...props} assetType={assetType} onSelect={onAssetSelect} />;
    case 'targetAssetId':
      return <AssetField {...props} assetType={assetType} />;
    case 'currency':
    case 'feeCurrency':
      return <CurrencyField {...props} />;
    case 'eurRate':
      return <EurRateField control={control} />;
    case 'executionTime':
      return <TextField {...props} placeholder="09:30" keyboardType="numbers-and-punctuation" />;
    case 'targetPortfolioId': {
      const targets = portfolios.filter(({ id }) => id !== portfolioId);
      if (targets.length === 0)
        return <Notice kind="warning" message={t('transactionForm.noTargetPortfolio')} />;
      return (
        <SelectField
          {...props}
          options={targets.map((target) => ({ value: target.id, label: target.name }))}
        />
      );
    }
    case 'kind': {
      const options = FEE_KINDS.map((kind) => ({
        value: kind,
        ...t(`feeKinds.${kind}`, { returnObjects: true }),
      }));
      return <SelectField {...props} options={options} />;
    }
    default:
      return (
        <DecimalField
          {...props}
          unit={getUnit(name, currency, feeCurrency)}
          isPublic={PUBLIC_FIELDS.includes(name)}
        />
      );
  }
}

function getUnit(
  name: DecimalFieldName,
  currency: string,
  feeCurrency: string,
): string | undefined {
  const units: Partial<Record<DecimalFieldName, string>> = {
    unitPrice: currency,
    grossAmount: currency,
    amount: currency,
    spanishWithholding: currency,
    foreignWithholding: currency,
    fees: feeCurrency || currency,
    feesEur: 'EUR',
    marketValueEur: 'EUR',
    costPercent: '%',
  };
  return units[name];
}
