import type { TaxExportResponse } from '@/api/generated';
import { createFormatter } from '@/format';
import { getLanguageTag, i18n, type Language } from '@/i18n';

import { buildReportDocument } from './buildReportDocument';
import { renderCsv } from './renderCsv';
import { renderHtml } from './renderHtml';

const fileTypes = {
  pdf: { mimeType: 'application/pdf', renderContent: renderHtml },
  csv: { mimeType: 'text/csv', renderContent: renderCsv },
};

export type ReportFileType = keyof typeof fileTypes;

interface ReportFile {
  fileName: string;
  mimeType: string;
  /** For a PDF, the HTML to print. */
  content: string;
}

/** Privacy mode never applies to an export. */
export function renderReportFile(
  data: TaxExportResponse,
  fileType: ReportFileType,
  language: Language,
): ReportFile {
  const { mimeType, renderContent } = fileTypes[fileType];
  const document = buildReportDocument(data, {
    t: i18n.getFixedT(getLanguageTag(language), 'tax'),
    format: createFormatter(language),
  });
  return {
    fileName: `${document.fileName}.${fileType}`,
    mimeType,
    content: renderContent(document, language),
  };
}
