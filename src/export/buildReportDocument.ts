import type { NoticeSeverity, TaxExportResponse } from '@/api/generated';
import type { ReportLocale } from '@/report/reportLocale';
import {
  describeCoverage,
  describeNotice,
  describeProvisionalStatus,
  listExclusions,
  listMethodParagraphs,
} from '@/report/reportText';

import type { Callout, ReportDocument, Section } from './documentModel';
import { createExportContext, type ExportContext } from './sections/exportContext';
import { buildFormSection } from './sections/form';
import { buildIncomeSection } from './sections/income';
import { buildCarryForwardSection, buildDeferredLossSection } from './sections/losses';
import { buildSalesSection } from './sections/sales';
import { buildSummarySection } from './sections/summary';

function listNoticeLines(severity: NoticeSeverity, context: ExportContext): string[] {
  return context.report.notices
    .filter((notice) => notice.severity === severity)
    .map((notice) => describeNotice(notice, context));
}

function buildCallouts(context: ExportContext): Callout[] {
  const { t, report } = context;
  const { omittedNoticeCount: count } = report;
  const callouts: Callout[] = [
    {
      severity: 'incomplete',
      title: `${t('status.incompleteTitle')}. ${t('status.incompleteMessage')}`,
      lines: listNoticeLines('incomplete', context),
    },
    {
      severity: 'provisional',
      title: describeProvisionalStatus(report, context),
      lines: listNoticeLines('provisional', context),
    },
    {
      severity: 'info',
      title: t('status.notes'),
      lines: [
        ...listNoticeLines('info', context),
        ...(count > 0 ? [t('status.omitted', { count })] : []),
      ],
    },
  ];
  return callouts.filter(({ lines }) => lines.length > 0);
}

/** Omits empty tables, and sections that are left without any. */
function buildFigureSections(context: ExportContext): Section[] {
  const sections = [
    buildSummarySection(context),
    buildFormSection(context),
    buildSalesSection(context),
    buildDeferredLossSection(context),
    buildCarryForwardSection(context),
    buildIncomeSection(context),
  ];
  return sections
    .map(({ tables = [], ...section }) => ({
      ...section,
      tables: tables.filter(({ rows }) => rows.length > 0),
    }))
    .filter(({ tables }) => tables.length > 0);
}

export function buildReportDocument(data: TaxExportResponse, locale: ReportLocale): ReportDocument {
  const context = createExportContext(data, locale);
  const { t, format, report } = context;
  const { year, isIncomplete } = report;
  return {
    fileName: t(isIncomplete ? 'export.incompleteFileName' : 'export.fileName', { year }),
    title: t('export.title', { year }),
    introduction: [
      t('export.subtitle', { date: format.formatDate(data.generatedOn, 'long') }),
      describeCoverage(report, locale),
      t('about.disclaimer'),
    ],
    callouts: buildCallouts(context),
    incompleteMark: isIncomplete ? t('status.incompleteTitle') : null,
    sections: [
      ...buildFigureSections(context),
      {
        title: t('about.methodTitle'),
        paragraphs: [...listMethodParagraphs(report, locale), t('about.ecbNotice')],
      },
      { title: t('about.exclusionsTitle'), paragraphs: listExclusions(locale) },
    ],
  };
}
