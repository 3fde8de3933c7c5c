import { expect, test } from './fixtures';

test('a new user imports a DEGIRO statement and reads the tax report', async ({ page, signIn }) => {
  await signIn();
  await page.getByRole('button', { name: 'Importa tu primer extracto' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Elegir archivos' }).click();
  await (await fileChooser).setFiles('examples/degiro-transactions.csv');

  await expect(page.getByText('11 operaciones marcadas')).toBeVisible();
  await expect(page.getByText('EUR, USD')).toBeVisible();
  await page.getByRole('button', { name: 'Confirmar importación' }).click();
  await expect(page.getByText('11 operaciones importadas')).toBeVisible();

  await page.getByRole('button', { name: 'Ver informe fiscal' }).click();
  await page.getByRole('radio', { name: '2025' }).click();

  // Inditex: 4,318 − (2,312 + 2,042 / 2) = 985. Grifols: 1,183 − 1,532 = −349.
  // Microsoft: (3,030 / 1.1665 − 8.49) − 0.6 × (4,120 / 1.0916 + 11.44) = 317.59.
  // The savings base is their sum, and the tax 19% of it.
  for (const amount of ['953,59 €', '181,18 €']) {
    await expect(page.getByText(amount).filter({ visible: true }).first()).toBeVisible();
  }
});
