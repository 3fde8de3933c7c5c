import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { startDemo, TALL_VIEWPORT, visitScreens } from './screens';

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Runs in the page itself, without opening another one for each check.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
  );
}

test.use({ viewport: TALL_VIEWPORT });

for (const url of ['/welcome', '/sign-in']) {
  test(`${url} passes axe's WCAG AA rules`, async ({ page }) => {
    await page.goto(url);
    await page.getByRole('heading').waitFor();

    expect(await findViolations(page)).toEqual([]);
  });
}

test("every signed-in screen passes axe's WCAG AA rules", async ({ page }) => {
  test.slow();
  await startDemo(page);

  await visitScreens(
    page,
    async (stateName) => expect.soft(await findViolations(page), stateName).toEqual([]),
    { includeChoices: false },
  );
});
