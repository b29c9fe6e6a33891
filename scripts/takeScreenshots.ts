/** Pictures of every screen, written to `test-results/screenshots`. */

import { test } from '../e2e/support/app';
import { doubleText } from '../e2e/support/layout';
import { tour, TOUR_TIME, yearOfHistory } from '../e2e/support/tour';

const SEEDS = {
  light: yearOfHistory('lavender-dawn'),
  dark: yearOfHistory('midnight'),
  fresh: {},
};

const PHONES = {
  large: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: 'reduce' } },
  narrow: { viewport: { width: 320, height: 568 } },
  doubled: { viewport: { width: 320, height: 568 } },
} as const;

for (const [phone, options] of Object.entries(PHONES)) {
  test.describe(phone, () => {
    test.use({ ...options, deviceScaleFactor: 1.5 });

    for (const [look, seed] of Object.entries(SEEDS)) {
      test(look, async ({ app, page }) => {
        await app.open(seed, TOUR_TIME);
        await tour(app, async (name) => {
          await page.clock.runFor(2000);
          if (phone === 'doubled') await doubleText(page);
          await page.screenshot({ path: `test-results/screenshots/${phone}-${look}-${name}.png` });
        });
      });
    }
  });
}
