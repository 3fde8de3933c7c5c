import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { translateErrorCode } from '@/i18n/errorMessage';

import { describeSource, parseSource } from './sources';
import { useImportTexts } from './useImportTexts';

/** A batch, a file or a row. */
interface ErrorSource {
  errorCode: string | null;
  errorParams: Record<string, string>;
}

/** The transaction form's names for the row fields that it names differently. */
const FORM_FIELD_NAMES: Partial<Record<string, string>> = {
  asset: 'assetId',
  targetAsset: 'targetAssetId',
  targetPortfolio: 'targetPortfolioId',
  costFraction: 'costPercent',
};

function getMessageCode({ errorCode, errorParams }: ErrorSource): string {
  if ('earlierErrorDate' in errorParams) return 'earlier_row_unresolved';
  if (['oldUnits', 'newUnits'].includes(errorParams.field ?? '')) return 'split_ratio_required';
  // A row's message gives the missing quantity, while a refused write names the asset and date.
  if (errorCode === 'quantity_exceeds_holdings') return 'row_exceeds_holdings';
  return errorCode ?? 'unknown';
}

export function useImportErrorMessage(): (source: ErrorSource) => string {
  const { t } = useTranslation(['imports', 'ledger']);
  const formatter = useFormat();
  const { maskNumbers } = useImportTexts();

  function getFieldLabel(field: string): string {
    const labels: Partial<Record<string, string>> = {
      ...t('ledger:fields', { returnObjects: true }),
      type: t('ledger:transactionForm.type'),
    };
    return labels[FORM_FIELD_NAMES[field] ?? field] ?? field;
  }

  function localizeParam(name: string, value: string): string | number {
    if (name === 'field') return getFieldLabel(value);
    if (name === 'value') return maskNumbers(value);
    if (/broker$/i.test(name)) return describeSource(parseSource(value)).label;
    return name.startsWith('max') ? Number(value) : value;
  }

  return (source) => {
    const params = Object.fromEntries(
      Object.entries(source.errorParams).map(([name, value]) => [name, localizeParam(name, value)]),
    );
    const message = translateErrorCode(getMessageCode(source), params, formatter);
    const { column, value } = source.errorParams;
    return column && value ? t('row.columnError', { column, message }) : message;
  };
}
