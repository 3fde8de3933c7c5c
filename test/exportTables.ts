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
