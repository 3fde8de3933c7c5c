import type { ImportResponse } from '@/api/generated';
import { PRIVACY_MASK, useFormat } from '@/format';
import { useTranslation } from '@/i18n';

type CountOptions = {
  /** Selects the plural form. */
  count: number;
  /** `count` with the language's separators. */
  total: string;
};

interface ImportTexts {
  buildCountOptions: (count: number) => CountOptions;
  describeFiles: (batch: ImportResponse) => string;
  describeCommit: (batch: ImportResponse) => string;
  /** Hides the numbers in a statement's own text while privacy mode is on. */
  maskNumbers: (text: string) => string;
}

export function useImportTexts(): ImportTexts {
  const { t } = useTranslation('imports');
  const { formatNumber, isPrivacyModeOn } = useFormat();

  function buildCountOptions(count: number): CountOptions {
    return { count, total: formatNumber(count) };
  }

  return {
    buildCountOptions,
    describeFiles: ({ files, fileName }) =>
      files.length > 1 ? t('review.fileCount', { count: files.length }) : fileName,
    describeCommit: ({ importedCount, completionCount }) =>
      importedCount === 0 && completionCount > 0
        ? t('result.updated', buildCountOptions(completionCount))
        : t('result.imported', buildCountOptions(importedCount)),
    maskNumbers: (text) => (isPrivacyModeOn ? text.replace(/\d[\d.,]*/g, PRIVACY_MASK) : text),
  };
}
