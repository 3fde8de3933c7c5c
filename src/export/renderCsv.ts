import Big from 'big.js';
import Papa from 'papaparse';

import { convertFractionToPercent } from '@/format';
import { numberConventions } from '@/format/numberConventions';
import type { Language } from '@/i18n';

import type { ReportDocument, Table, ValueType } from './documentModel';

type CsvRow = string[];

/** Papa Parse's own escaping would also turn negative amounts into text. */
const FORMULA_START_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** A spreadsheet reads a cell that starts with an apostrophe as text. */
function escapeFormula(text: string): string {
  return FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
}

/** Numbers have no grouping or symbol and dates stay in ISO format, so that Excel parses both. */
function formatCell(value: string | null, type: ValueType, decimalSeparator: string): string {
  if (value === null) return '';
  switch (type) {
    case 'text':
      return escapeFormula(value);
    case 'date':
      return value;
    case 'money':
      return new Big(value).toFixed(2).replace('.', decimalSeparator);
    case 'number':
      return new Big(value).toFixed().replace('.', decimalSeparator);
    case 'percent':
      return `${convertFractionToPercent(value).replace('.', decimalSeparator)}%`;
  }
}

function buildTextRows(lines: string[]): CsvRow[] {
  return lines.map((line) => [escapeFormula(line)]);
}

function buildTableRows(
  { title, note, columns, rows }: Table,
  incompleteMark: string | null,
  decimalSeparator: string,
): CsvRow[] {
  return [
    [],
    incompleteMark === null ? [title] : [title, incompleteMark],
    columns.map(({ label }) => label),
    ...rows.map(({ values }) =>
      columns.map(({ type }, index) => formatCell(values[index] ?? null, type, decimalSeparator)),
    ),
    ...buildTextRows(note === undefined ? [] : [note]),
  ];
}

/** Excel needs the byte order mark to read UTF-8, and semicolons where the comma is the decimal separator. */
export function renderCsv(document: ReportDocument, language: Language): string {
  const { decimalSeparator } = numberConventions[language];
  const rows = [
    ...buildTextRows([document.title, ...document.introduction]),
    ...document.callouts.flatMap(({ title, lines }) => buildTextRows(['', title, ...lines])),
    ...document.sections.flatMap(({ title, paragraphs = [], tables = [] }) => [
      ...buildTextRows(['', title.toUpperCase(), ...paragraphs]),
      ...tables.flatMap((table) =>
        buildTableRows(table, document.incompleteMark, decimalSeparator),
      ),
    ]),
  ];
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter: decimalSeparator === ',' ? ';' : ',' })
  );
}
