import type { ImportResponse } from '@/api/generated';
import { PRIVACY_MASK, useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { translateErrorCode } from '@/i18n/errorMessage';
import { useSettings } from '@/state/settings';

import { describeSource, parseSource } from './sources';

/** A batch, a file or a row. */
interface ErrorSource {
  errorCode: string | null;
  errorParams: Record<string, string>;
}

interface ImportTexts {
  describeError: (source: ErrorSource) => string;
  describeFiles: (batch: ImportResponse) => string;
  /** Hides the numbers in a statement's own text while privacy mode is on. */
  maskNumbers: (text: string) => string;
  /** The options of a plural message: `count` selects the form, and `total` is its text. */
  buildCount: (count: number) => { count: number; total: string };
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
  // A row's message gives the missing quantity, while a refused write names the asset and date.
  if (errorCode === 'quantity_exceeds_holdings') return 'row_exceeds_holdings';
  return errorCode ?? 'unknown';
}

export function useImportTexts(): ImportTexts {
  const { t } = useTranslation(['imports', 'ledger']);
  const formatter = useFormat();
  const isPrivacyModeOn = useSettings((settings) => settings.isPrivacyModeOn);

  function maskNumbers(text: string): string {
    return isPrivacyModeOn ? text.replace(/\d[\d.,]*/g, PRIVACY_MASK) : text;
  }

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

  function describeError(source: ErrorSource): string {
    const params = Object.fromEntries(
      Object.entries(source.errorParams).map(([name, value]) => [name, localizeParam(name, value)]),
    );
    return translateErrorCode(getMessageCode(source), params, formatter);
  }

  return {
    describeError,
    describeFiles: ({ files, fileName }) =>
      files.length > 1 ? t('review.fileCount', { count: files.length }) : fileName,
    maskNumbers,
    buildCount: (count) => ({ count, total: formatter.formatNumber(count) }),
  };
}
