import Papa from 'papaparse';

/** Parses a Spanish CSV export into rows of cell texts. */
export function parseCsvRows(csv: string): string[][] {
  return Papa.parse<string[]>(csv, { delimiter: ';' }).data;
}

/** Returns the cell texts of every table row in `html`. */
export function parseHtmlRows(html: string): string[][] {
  return [...html.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<t[dh] [^>]*>([^<]*)/g)].map(([, text = '']) =>
      text.replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(Number(code))),
    ),
  );
}

/** Returns the rows of the table named `title`, each keyed by column label. */
export function readTable(rows: string[][], title: string): Record<string, string>[] {
  const titleIndex = rows.findIndex((row) => row.length === 1 && row[0] === title);
  if (titleIndex === -1) throw new Error(`No table has title=${title}.`);
  const [labels = [], ...laterRows] = rows.slice(titleIndex + 1);
  const endIndex = laterRows.findIndex((row) => row.length !== labels.length);
  return laterRows
    .slice(0, endIndex === -1 ? undefined : endIndex)
    .map((row) => Object.fromEntries(labels.map((label, index) => [label, row[index] ?? ''])));
}

/** Converts a Spanish amount with two decimals, such as `−1.234,50 €`, to an API decimal string. */
export function parseAmount(text: string): string {
  const match = /^[~+]?([−-]?)([\d.]+),(\d\d)(\s€)?$/.exec(text);
  if (!match) throw new Error(`text=${text} is not an amount with two decimals.`);
  const [, minusSign, euros = '', cents] = match;
  return `${minusSign ? '-' : ''}${euros.replaceAll('.', '')}.${cents}`;
}

/** Returns the amount of the first calculation step whose text starts with `label`. */
export function readStepAmount(rows: string[][], label: string): string {
  const [, text] = rows.find((row) => row.length === 2 && row[0]?.startsWith(label)) ?? [];
  if (text === undefined) throw new Error(`No step has label=${label}.`);
  return parseAmount(text);
}
