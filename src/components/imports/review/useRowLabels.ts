import type { ImportRowResponse } from '@/api/generated';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { useImportTexts } from '../useImportTexts';

interface RowLabels {
  title: string;
  subtitle: string;
  /** The statement's own words, where the user needs them to judge the row. */
  sourceText: string | null;
}

export function useRowLabels(row: ImportRowResponse): RowLabels {
  const { t } = useTranslation(['imports', 'ledger']);
  const { formatDate } = useFormat();
  const { maskNumbers } = useImportTexts();
  const typeLabel = row.type && t(`ledger:types.${row.type}.label`);
  const assetName = row.asset?.name ?? row.assetName;
  const description = maskNumbers(row.description) || null;
  const title = assetName ?? typeLabel ?? description ?? t('row.line', { line: row.lineNumber });
  const details = [assetName && typeLabel, row.tradeDate && formatDate(row.tradeDate)];
  const isUncertain = row.type === null || row.flag !== null;
  return {
    title,
    subtitle: details.filter(Boolean).join(' · '),
    sourceText: isUncertain && description !== title ? description : null,
  };
}
