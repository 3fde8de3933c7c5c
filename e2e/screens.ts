import type { Locator, Page } from '@playwright/test';

import recording from '../src/demo/responses.json';
import { expect, test } from './fixtures';

function getFirstId(path: string) {
  return recording.bodies[recording.bodyIndexes[`GET ${path}`]].items[0].id;
}

/** Every signed-in screen, with the ids of the demo's sample. */
export const screenUrls = [
  '/',
  '/tax',
  '/dividends',
  '/alerts',
  '/settings',
  '/portfolios/shares',
  '/portfolios/long-term',
  '/portfolios/form?portfolioId=shares',
  '/transactions/form?portfolioId=shares',
  `/transactions/form?transactionId=${getFirstId('/transactions')}`,
  '/asset/apple',
  '/asset/cellnex?portfolioId=shares',
  '/asset/inditex',
  '/asset/form?assetId=apple',
  '/asset/manual-price?assetId=apple',
  '/asset/price-source?assetId=apple',
  '/search',
  '/following',
  '/news',
  '/imports',
  '/imports/new?portfolioId=shares',
  '/imports/statement',
  '/imports/statement/assets',
  `/imports/statement/asset?referenceId=${getFirstId('/imports/statement/assets')}`,
  '/imports/statement/row?rowIndex=0',
  '/tax-report/sales?year=2026',
  '/tax-report/income?year=2026',
  '/tax-report/deferred-losses?year=2026',
  '/tax-report/filed-loss?year=2025',
  '/tax-report/filing-guide?year=2026',
  '/tax-report/prior-losses',
  '/loss-sales',
  '/simulator?assetId=apple&portfolioId=shares',
  '/planner',
  '/fire',
  '/summary',
  '/alert-rules/form?assetId=apple',
  '/paywall',
  '/account/passkeys',
  '/account/subscription',
  '/account/export',
  '/account/delete',
];

/** Tall enough for a virtualised list to mount all of the sample's rows. */
export const TALL_VIEWPORT = { width: 390, height: 3000 };

type Inspect = (stateName: string) => Promise<void>;

export async function startDemo(page: Page) {
  await page.goto('/welcome');
  await page.getByRole('button', { name: 'Probar la demo' }).click();
  await expect(page.getByRole('tab', { name: 'Carteras' })).toBeVisible();
}

export async function openScreen(page: Page, url: string) {
  // dev/index.tsx puts the router on `globalThis`.
  await page.evaluate((href) => {
    globalThis.router.dismissTo('/');
    globalThis.router.navigate(href);
  }, url);
  await expect(page).toHaveURL(({ pathname }) => pathname === url.split('?')[0]);
  await waitUntilLoaded(page);
}

async function waitUntilLoaded(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
  );
  await expect(page.getByRole('progressbar', { name: 'Cargando' })).toHaveCount(0);
}

async function pressEach(page: Page, controls: Locator, onPressed: Inspect) {
  // The count is read again each time, because a press can add or remove controls.
  for (let index = 0; index < (await controls.count()); index += 1) {
    const label = await controls.nth(index).innerText();
    await controls.nth(index).click();
    await waitUntilLoaded(page);
    await onPressed(label);
  }
}

async function visitSection(page: Page, name: string, inspect: Inspect, includeChoices: boolean) {
  await inspect(name);
  const expanders = page.getByRole('button').and(page.locator('[aria-expanded]'));
  await pressEach(page, expanders, (label) => inspect(`${name} > ${label.split('\n')[0]}`));
  if (includeChoices) {
    await pressEach(page, page.getByRole('radio'), (label) => inspect(`${name} > ${label}`));
  }
}

/**
 * Calls `inspect` on every screen, on each of its sections and with each card expanded.
 * `includeChoices` also selects every year, range and filter.
 */
export async function visitScreens(page: Page, inspect: Inspect, { includeChoices = true } = {}) {
  for (const url of screenUrls) {
    await test.step(url, async () => {
      await openScreen(page, url);
      // Pressing a form's controls would edit it.
      if (await page.getByRole('button', { name: /^Guardar/ }).count()) return inspect(url);
      await visitSection(page, url, inspect, includeChoices);
      const otherSections = page
        .getByRole('tablist', { name: 'Secciones' })
        .locator('[role=tab]:not(:first-child)');
      await pressEach(page, otherSections, (label) =>
        visitSection(page, `${url} > ${label}`, inspect, includeChoices),
      );
    });
  }
}
