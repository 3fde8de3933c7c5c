import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { openScreen, screenUrls, startDemo, TALL_VIEWPORT, visitScreens } from './screens';

const FAILURE_PATTERN =
  /No se ha podido|Algo ha fallado|No encontramos|solo incluye los ejemplos|Sin conexión/;

function readStorage(page: Page) {
  return page.context().storageState({ indexedDB: true });
}

test.use({ viewport: TALL_VIEWPORT });

test('the screen list has every signed-in route', () => {
  const routes = readdirSync('app/(app)', { recursive: true, encoding: 'utf8' })
    .map((filePath) => `/${filePath.replaceAll(path.sep, '/')}`)
    .filter((filePath) => filePath.endsWith('.tsx') && !/_layout|\/sheets\//.test(filePath))
    .map((filePath) => filePath.replace(/\/\(tabs\)|\/index|\.tsx/g, '') || '/');

  const unlistedRoutes = routes.filter((route) => {
    const pattern = new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}(\\?|$)`);
    return !screenUrls.some((url) => pattern.test(url));
  });

  expect(unlistedRoutes).toEqual([]);
});

test('the demo shows every screen without the API and stores nothing', async ({ page, apiUrl }) => {
  test.slow();
  const apiRequests: string[] = [];
  const isApiUrl = (url: URL) => url.host === new URL(apiUrl).host;
  await page.route(isApiUrl, (route) => {
    apiRequests.push(route.request().url());
    return route.abort('connectionrefused');
  });
  await page.routeWebSocket(isApiUrl, (socket) => apiRequests.push(socket.url()));
  await page.goto('/welcome');
  await page.getByRole('button', { name: 'Probar la demo' }).waitFor();
  const storageBeforeDemo = await readStorage(page);
  await startDemo(page);

  await visitScreens(page, async (stateName) => {
    const content = await page.locator('body').ariaSnapshot();
    expect
      .soft(content.includes('Demo – no se guarda nada'), `${stateName} has the banner`)
      .toBe(true);
    expect.soft(content.match(FAILURE_PATTERN)?.[0], stateName).toBeUndefined();
  });

  expect(apiRequests).toEqual([]);
  expect(await readStorage(page)).toEqual(storageBeforeDemo);
});

test('an edit in the demo leads to sign-up', async ({ page }) => {
  await startDemo(page);
  await openScreen(page, '/portfolios/form?portfolioId=shares');
  await page.getByRole('textbox', { name: 'Nombre' }).fill('Mi cartera');

  await page.getByRole('button', { name: 'Guardar' }).click();
  await page.getByRole('button', { name: 'Crear cuenta' }).click();

  await expect(page.getByRole('textbox', { name: 'Correo electrónico' })).toBeVisible();
});
