import { expect, test } from './fixtures';

// The alert job runs every 15 seconds.
const NOTICE_TIMEOUT_MS = 45_000;

test.beforeEach(async ({ page, request, apiUrl, signIn }) => {
  const readyFrame = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/events'))
    .then((socket) => socket.waitForEvent('framereceived'));
  const verification = page.waitForResponse(`${apiUrl}/auth/code/verify`);
  await signIn();
  await readyFrame;
  const { token } = await (await verification).json();

  async function createResource(path: string, data: object) {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await request.post(apiUrl + path, { data, headers, failOnStatusCode: true });
    return (await response.json()).id;
  }

  // Another device buys 10 shares at 100 EUR and sells 5 at 80 EUR.
  const portfolioId = await createResource('/portfolios', { name: 'Principal', kind: 'real' });
  const assetId = await createResource('/assets', {
    type: 'share',
    name: 'Ejemplo SA',
    currency: 'EUR',
  });
  const today = new Date().toISOString().slice(0, 10);
  for (const trade of [
    { type: 'buy', tradeDate: '2024-03-01', quantity: '10', unitPrice: '100' },
    { type: 'sell', tradeDate: today, quantity: '5', unitPrice: '80' },
  ]) {
    await createResource(`/portfolios/${portfolioId}/transactions`, {
      ...trade,
      assetId,
      currency: 'EUR',
    });
  }
});

test('a loss sale made on another device appears as a notice without a reload', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Alertas' }).click();

  await expect(page.getByText(/aplazaría la pérdida de 100,00/)).toBeVisible({
    timeout: NOTICE_TIMEOUT_MS,
  });
});

test("a summary states the server's figures and uses one of three", async ({ page }) => {
  await page.goto('/summary');

  await page.getByRole('button', { name: 'Generar resumen' }).click();

  await expect(page.getByText(/Tienes 100,00\s€ de pérdidas/)).toBeVisible();
  await expect(page.getByText(/Te quedan 2 de 3/)).toBeVisible();
});
