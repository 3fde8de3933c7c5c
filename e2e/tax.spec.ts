import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { parseCsvRows, parseHtmlRows, readTable } from '../test/exportTables';
import { expect, test } from './fixtures';

const SAMPLE_EMAIL = 'sample@plusvalo.test';

async function downloadExport(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

function readEstimatedTax(rows: string[][]) {
  return String(readTable(rows, 'Resultado estimado')[0]?.Importe);
}

test("the screen and both exports state the same tax for the server's sample account", async ({
  page,
  signIn,
}) => {
  await signIn(SAMPLE_EMAIL);
  await page.getByRole('tab', { name: 'Impuestos' }).click();

  const pdfTax = readEstimatedTax(parseHtmlRows(await downloadExport(page, 'Exportar PDF')));
  const csvTax = readEstimatedTax(parseCsvRows(await downloadExport(page, 'Exportar CSV')));

  await expect(page.getByTestId('estimated-tax')).toContainText(`~${pdfTax} €`);
  expect(csvTax).toBe(pdfTax.replaceAll('.', ''));
});
