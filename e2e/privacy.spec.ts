import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { openScreen, startDemo, TALL_VIEWPORT, visitScreens } from './screens';

const MONEY = /\d[\d.,]*[kM]?\u00a0(€|USD)/;
const SEPARATED_NUMBER = /\d+([.,]\d+)+/;
/** The sample's whole quantities that cannot be mistaken for a day of the month or a count. */
const WHOLE_QUANTITY = /\b(60|80|120|140|150|200|210|265|700|1000)\b/;
const AMOUNT_PATTERN = new RegExp(
  `.{0,30}(${[MONEY, SEPARATED_NUMBER, WHOLE_QUANTITY].map(({ source }) => source).join('|')}).{0,10}`,
  'g',
);
/** Percentages, dollar exchange rates, the app's version, and articles and thresholds of law. */
const PUBLIC_NUMBER_PATTERN =
  /[\d.,]+\s%|\b1,\d{3,4}\b(?!\u00a0€)|\b\d\.\d\.\d\b|art\. [\d.]+|50\.000 euros/g;

/** Returns visible text, chart labels, screen-reader labels and the values of fields with their units. */
function readScreenText(page: Page) {
  return page.evaluate(() => {
    const elements = [...document.querySelectorAll('[aria-label], [aria-valuetext], svg text')];
    const labels = elements.flatMap((element) => [
      element.getAttribute('aria-label'),
      element.getAttribute('aria-valuetext'),
      element instanceof SVGTextElement ? element.textContent : '',
      element instanceof HTMLInputElement
        ? `${element.value}\u00a0${element.parentElement?.innerText}`
        : '',
    ]);
    return [document.body.innerText, ...labels].join('\n');
  });
}

async function findAmounts(page: Page) {
  const text = await readScreenText(page);
  return [...new Set(text.replace(PUBLIC_NUMBER_PATTERN, '').match(AMOUNT_PATTERN))];
}

test.use({ viewport: TALL_VIEWPORT });

test('without privacy mode, the search for amounts finds them', async ({ page }) => {
  await startDemo(page);
  await openScreen(page, '/portfolios/shares');

  expect((await findAmounts(page)).join('\n')).toMatch(/700 ×/);
});

test('in privacy mode, no screen shows an amount or a quantity', async ({ page }) => {
  test.slow();
  await startDemo(page);
  await page.getByRole('button', { name: 'Ocultar importes' }).click();

  await visitScreens(page, async (stateName) => {
    // The store's subscription prices say nothing about the user.
    if (stateName.startsWith('/paywall')) return;
    expect.soft(await findAmounts(page), stateName).toEqual([]);
  });
});
