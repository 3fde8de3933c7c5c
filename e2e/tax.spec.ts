import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { parseAmount, parseCsvRows, parseHtmlRows, readStepAmount } from '../test/exportTables';
import { expect, test } from './fixtures';

const SAMPLE_EMAIL = 'sample@plusvalo.test';
const LABELS_BY_TEST_ID = {
  'estimated-tax': 'Impuesto estimado',
  'savings-base': 'Base del ahorro',
};

async function downloadExport(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

test("the screen and both exports state the same results for the server's sample account", async ({
  page,
  signIn,
}) => {
  await signIn(SAMPLE_EMAIL);
  await page.getByRole('tab', { name: 'Impuestos' }).click();

  const pdfRows = parseHtmlRows(await downloadExport(page, 'Exportar PDF'));
  const csvRows = parseCsvRows(await downloadExport(page, 'Exportar CSV'));

  for (const [testId, label] of Object.entries(LABELS_BY_TEST_ID)) {
    const screenAmount = parseAmount(
      await page.getByTestId(testId).getByText('€').first().innerText(),
    );
    expect(readStepAmount(pdfRows, label)).toBe(screenAmount);
    expect(readStepAmount(csvRows, label)).toBe(screenAmount);
  }
});
