/** Pictures of every screen, written to `test-results/screenshots`. */

import { test } from '../e2e/support/app';
import { tour, TOUR_TIME, YEAR_PLAN, yearOfHistory } from '../e2e/support/tour';

const SEEDS = {
  light: yearOfHistory('lavender-dawn'),
  dark: yearOfHistory('deep-ocean'),
  'light-empty': {},
  'dark-empty': { premium: YEAR_PLAN, settings: { themeId: 'midnight' } },
};

test.use({ deviceScaleFactor: 1.5 });

for (const [look, seed] of Object.entries(SEEDS)) {
  test(`screenshots: ${look}`, async ({ app, page }) => {
    await app.open(seed, TOUR_TIME);
    await tour(app, async (name) => {
      await page.waitForTimeout(200);
      await page.screenshot({ path: `test-results/screenshots/${look}-${name}.png` });
    });
  });
}
