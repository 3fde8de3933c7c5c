import { createFormatter, type Formatter } from '@/format';
import type { Language } from '@/i18n';

import type { Callout, ReportDocument, Section, Table, TableRow, ValueType } from './documentModel';
import { PRINT_STYLES } from './printStyles';

/** A short table stays on one page. If it is also narrow, it takes half of the page's width. */
const MAX_SHORT_TABLE_ROWS = 12;
const MAX_NARROW_TABLE_COLUMNS = 4;
/** A wide table has smaller text and wraps the labels of its figures, to leave room for names. */
const MIN_WIDE_TABLE_COLUMNS = 11;

interface RenderOptions {
  format: Formatter;
  incompleteMark: string | null;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatCell(value: string | null, type: ValueType, format: Formatter): string {
  if (value === null) return '';
  switch (type) {
    case 'text':
      return value;
    case 'date':
      return format.formatDate(value, 'numeric');
    case 'money':
      return format.formatNumber(value, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
    case 'number':
      return format.formatNumber(value);
    case 'percent':
      return format.formatPercent(value);
  }
}

function renderParagraphs(paragraphs: string[]): string {
  return paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('');
}

function renderRow({ values, isTotal }: TableRow, { columns }: Table, format: Formatter): string {
  const cells = columns.map(({ type }, index) => {
    const text = formatCell(values[index] ?? null, type, format);
    return `<td class="${type}">${escapeHtml(text)}</td>`;
  });
  return `<tr${isTotal ? ' class="total"' : ''}>${cells.join('')}</tr>`;
}

/** The title is a header row, so that it repeats on every page of the table. */
function renderTableHead({ title, columns }: Table, incompleteMark: string | null): string {
  const mark = incompleteMark === null ? '' : `<mark>${escapeHtml(incompleteMark)}</mark>`;
  const titleCell = `<th class="title" colspan="${columns.length}">${escapeHtml(title)}${mark}</th>`;
  const labelCells = columns.map(
    ({ label, type }) => `<th class="${type}">${escapeHtml(label)}</th>`,
  );
  return `<thead><tr>${titleCell}</tr><tr>${labelCells.join('')}</tr></thead>`;
}

/** Leaves more of the page's width for names. The CSV keeps these columns. */
function omitEmptyColumns(table: Table): Table {
  const hasValue = table.columns.map((_column, index) =>
    table.rows.some(({ values }) => values[index] !== null),
  );
  return {
    ...table,
    columns: table.columns.filter((_column, index) => hasValue[index]),
    rows: table.rows.map((row) => ({
      ...row,
      values: row.values.filter((_value, index) => hasValue[index]),
    })),
  };
}

function getTableClasses({ rows, columns }: Table): string {
  const isShort = rows.length <= MAX_SHORT_TABLE_ROWS;
  const classNames = ['table'];
  if (isShort) classNames.push('short');
  if (isShort && columns.length <= MAX_NARROW_TABLE_COLUMNS) classNames.push('narrow');
  if (columns.length >= MIN_WIDE_TABLE_COLUMNS) classNames.push('wide');
  return classNames.join(' ');
}

function renderTable(table: Table, { format, incompleteMark }: RenderOptions): string {
  const head = renderTableHead(table, incompleteMark);
  const body = table.rows.map((row) => renderRow(row, table, format)).join('\n');
  const note = table.note === undefined ? '' : `<p class="note">${escapeHtml(table.note)}</p>`;
  return `<div class="${getTableClasses(table)}"><table>${head}<tbody>${body}</tbody></table>${note}</div>`;
}

function renderSection(
  { title, paragraphs = [], tables = [] }: Section,
  options: RenderOptions,
): string {
  const text = `<h2>${escapeHtml(title)}</h2>${renderParagraphs(paragraphs)}`;
  if (tables.length === 0) return `<section>${text}</section>`;
  const content = tables.map((table) => renderTable(omitEmptyColumns(table), options)).join('');
  return `${text}<div class="tables">${content}</div>`;
}

function renderCallout({ severity, title, lines }: Callout): string {
  return `<aside class="${severity}"><strong>${escapeHtml(title)}</strong>${renderParagraphs(lines)}</aside>`;
}

/** Renders the self-contained page that the phone prints as the PDF. */
export function renderHtml(document: ReportDocument, language: Language): string {
  const options = { format: createFormatter(language), incompleteMark: document.incompleteMark };
  const title = escapeHtml(document.title);
  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${title}</title><style>${PRINT_STYLES}</style></head>
<body>
<header><span class="brand">Plusvalo</span><h1>${title}</h1>${renderParagraphs(document.introduction)}</header>
${document.callouts.map(renderCallout).join('\n')}
${document.sections.map((section) => renderSection(section, options)).join('\n')}
</body>
</html>`;
}
