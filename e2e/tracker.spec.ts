import { expect, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/welcome');
  await page.getByTestId('try-demo').click();
});

test('dragging across the value chart selects a day until the pointer lifts', async ({ page }) => {
  await page.getByRole('button', { name: /Largo plazo/ }).click();
  await page.getByRole('tab', { name: 'Rentabilidad' }).click();
  const chart = page.getByRole('slider', { name: 'Evolución de la cartera' });
  const lastIndex = String(await chart.getAttribute('aria-valuemax'));
  const { x, y, width } = (await chart.boundingBox())!;

  await page.mouse.move(x + width / 2, y + 50);
  await page.mouse.down();
  await page.mouse.move(x, y + 50, { steps: 10 });
  await expect(chart).toHaveAttribute('aria-valuenow', '0');

  await page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuenow', lastIndex);
});

test('tapping the first dividend bar shows January', async ({ page }) => {
  await page.getByRole('tab', { name: 'Dividendos' }).click();

  await page.getByRole('slider').click({ position: { x: 5, y: 50 } });

  await expect(page.getByText(/^Enero \d{4}$/)).toBeVisible();
});
