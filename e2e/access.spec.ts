/** The app serves screen readers, keyboards, small phones and large text. */

import { AxeBuilder } from '@axe-core/playwright';
import { runEnding } from '../testing/histories';
import { expect, test } from './support/app';
import { doubleText, overflowing } from './support/layout';
import { tour, TOUR_TIME, YEAR_PLAN, yearOfHistory } from './support/tour';

const SEEDS = {
  'a fresh install in a light theme': {},
  'a year of history in a light theme': yearOfHistory('lavender-dawn'),
  'a year of history in a dark theme': yearOfHistory('midnight'),
};

for (const [name, seed] of Object.entries(SEEDS)) {
  test(`axe finds nothing on ${name}`, async ({ app, page }) => {
    test.slow();
    await app.open(seed, TOUR_TIME);
    await tour(app, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
      expect.soft(found, screen).toEqual([]);
    });
  });
}

test.describe('at 320 by 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const size of ['normal', 'doubled']) {
    test(`nothing overflows with ${size} text`, async ({ app, page }) => {
      await app.open(yearOfHistory('midnight'), TOUR_TIME);
      await tour(app, async (screen) => {
        if (size === 'doubled') await doubleText(page);
        expect.soft(await overflowing(page), screen).toEqual([]);
      });
    });
  }
});

test.describe('at 360 by 640', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('the seven goals, and the six filters, each share one row', async ({ app, page }) => {
    const rowsIn = (name: string) =>
      page
        .getByRole('radiogroup', { name })
        .getByRole('radio')
        .evaluateAll(
          (radios) => new Set(radios.map((radio) => radio.getBoundingClientRect().top)).size,
        );
    await app.open(yearOfHistory('midnight'), TOUR_TIME);
    await app.goTo('Settings');
    expect(await rowsIn('Weekly goal')).toBe(1);
    await app.goTo('History');
    await app.radio('Meditated').tap();
    expect(await rowsIn('Activity')).toBe(1);
    expect((await app.radio('Read').boundingBox())?.width).toBeGreaterThanOrEqual(44);
  });

  test('both forms show that they go on below Breathed', async ({ app, page }) => {
    const cue = page.getByTestId('more-below');
    await app.open(yearOfHistory('midnight'), TOUR_TIME);
    await app.start();
    await app.runOut();
    await expect(app.note).toBeInViewport({ ratio: 0.3 });
    await app.button('Skip').tap();
    await app.button('Add activities').tap();
    await expect(cue).toBeVisible();
    await app.note.scrollIntoViewIfNeeded();
    await expect(cue).toBeHidden();
  });

  test("Home's chart has whole activity names, and icons alone once it is narrower", async ({
    app,
    page,
  }) => {
    await app.open(yearOfHistory('midnight'), TOUR_TIME);
    const name = app.text('Meditated');
    expect(await name.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(name).toBeHidden();
  });

  test("a failed purchase's toast leaves the terms in view", async ({ app, page }) => {
    await app.open({ premium: YEAR_PLAN, purchaseMode: 'fail' });
    await app.goTo('Settings');
    await app.button(/^Plan/).tap();
    await app.button('Buy').tap();
    await expect(app.text(/^Couldn't complete/)).toBeInViewport({ ratio: 1 });
    const { y, height } = (await page.getByRole('status').boundingBox())!;
    for (const line of [/^Annual: \$/, /^Buy adds/]) {
      expect((await app.text(line).boundingBox())?.y).toBeGreaterThan(y + height);
    }
  });

  test("an activity's row brings its card into view, each time", async ({ app }) => {
    await app.open(yearOfHistory('midnight'), TOUR_TIME);
    await app.goTo('Stats');
    for (const name of ['Walked', 'Walked', 'Read']) {
      await app.button(new RegExp(`^${name}: `)).tap();
      await expect(app.page.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });
      await expect(app.button(`See ${name} in History`)).toBeInViewport({ ratio: 1 });
    }
  });

  test('Start needs no scrolling', async ({ app }) => {
    await app.open(yearOfHistory('midnight'), TOUR_TIME);
    await expect(app.button('Start')).toBeInViewport({ ratio: 1 });
  });
});

test('the moods, the activities and Save need no scrolling at 390 by 844', async ({ app }) => {
  await app.open({ sessions: runEnding('2027-01-05', 1, { activities: ['stretched', 'read'] }) });
  await app.start();
  await app.runOut();
  const controls = [
    ...['Calm', 'Focused', 'Energized'].map((mood) => app.radio(mood)),
    ...['Stretched', 'Meditated', 'Read', 'Walked', 'Breathed'].map((name) => app.checkbox(name)),
    app.button('Save'),
  ];
  for (const control of controls) await expect(control).toBeInViewport({ ratio: 1 });
});

test('a check-in can be made by keyboard alone', async ({ app, page }) => {
  await app.open();
  await app.start();
  await app.runOut();

  await app.tabTo(app.radio('Calm'));
  await page.keyboard.press('ArrowRight');
  await app.tabTo(app.checkbox('Read'));
  await page.keyboard.press('Space');
  await app.tabTo(app.note);
  await page.keyboard.type('No mouse today');
  await app.tabTo(app.button('Save'));
  await page.keyboard.press('Enter');

  await expect(app.button(/^Today is done.*Focused, Read$/)).toBeVisible();
  await app.goTo('History');
  await expect(app.rows).toContainText('No mouse today');
});
