/** The content of an export. The PDF and the CSV are two renderings of it. */
export interface ReportDocument {
  /** Without an extension. */
  fileName: string;
  title: string;
  introduction: string[];
  callouts: Callout[];
  /** Set for an incomplete report, and repeated at every table so that no excerpt lacks it. */
  incompleteMark: string | null;
  sections: Section[];
}

export interface Callout {
  severity: 'incomplete' | 'provisional' | 'info';
  title: string;
  lines: string[];
}

export interface Section {
  title: string;
  paragraphs?: string[];
  tables?: Table[];
}

/** Values are API strings: decimals, fractions for `percent`, and ISO dates. */
export type ValueType = 'text' | 'money' | 'number' | 'percent' | 'date';

interface TableColumn {
  label: string;
  type: ValueType;
}

export interface TableRow {
  /** One value for each column. Null is an empty cell. */
  values: (string | null)[];
  isTotal: boolean;
}

export interface Table {
  title: string;
  note?: string;
  columns: TableColumn[];
  rows: TableRow[];
}

export interface ColumnDefinition<Item> extends TableColumn {
  getValue: (item: Item) => string | null;
  /** The cell of the total row, which comes from the server like every other figure. */
  total?: string | null;
}

export function defineColumn<Item>(
  label: string,
  type: ValueType,
  getValue: (item: Item) => string | null,
  total?: string | null,
): ColumnDefinition<Item> {
  return { label, type, getValue, total };
}

/** Adds a total row when there are items and any column has a total. */
export function buildTable<Item>(
  title: string,
  items: readonly Item[],
  columns: ColumnDefinition<NoInfer<Item>>[],
): Table {
  const rows = items.map((item) => ({
    values: columns.map(({ getValue }) => getValue(item)),
    isTotal: false,
  }));
  if (rows.length > 0 && columns.some(({ total }) => total !== undefined)) {
    rows.push({ values: columns.map(({ total }) => total ?? null), isTotal: true });
  }
  return { title, columns, rows };
}
