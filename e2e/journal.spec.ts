/** Reading the log back: scrolling History, long notes, and weeks of varied mornings. */

import { ACTIVITIES, entryOf, MOODS, SESSION_LENGTHS } from '@morning/rules';
import { DAY, MINUTE, runEnding, sessionAt, TODAY, variedHistory } from '../testing/histories';
import { chance, pick, seededRandom } from '../testing/random';
import { expect, test } from './support/app';

test('History keeps its filter and month in view, and its place after an edit or a deletion', async ({
  app,
}) => {
  await app.open({ sessions: runEnding('2027-01-05', 60, { activities: ['read'] }) });
  await app.goTo('History');
  await app.radio('Read').tap();
  const row = app.button(/^Sunday, 13 December 2026/);
  await row.scrollIntoViewIfNeeded();
  await expect(app.radio('Read')).toBeInViewport();
  await expect(app.button('Go to month')).toContainText('December 2026');
  const place = await row.boundingBox();

  await row.tap();
  await app.button('Edit').tap();
  await app.radio('Focused').tap();
  await app.button('Save').tap();
  await app.button('Back').tap();

  await expect(row).toContainText('Focused');
  await expect.poll(() => row.boundingBox()).toEqual(place);
  await app.button(/^Saturday, 12 December/).tap();
  await app.button('Delete').tap();
  await app.button('Delete session').tap();
  await expect(app.button(/^Saturday, 12 December/)).toBeHidden();
  await expect(row).toBeInViewport();
  await app.goTo('History');
  await expect(app.button(/^Tuesday, 5 January/)).toBeInViewport();
  await expect(app.radio('Read')).toBeChecked();
});

test('the first month of ten years is two taps away', async ({ app }) => {
  await app.open({ sessions: variedHistory('2027-01-05', 3650, 5) });
  await app.goTo('History');
  await app.button('Go to month').tap();
  await app.button(/^January 2017/).tap();
  await expect(app.rows.first()).toHaveAccessibleName(/31 January 2017/);
  await app.button('Go to month').tap();
  await expect(app.button(/^January 2017.*in view$/)).toBeInViewport();
});

test('a filter stays at the month that was scrolled to, and Newest returns', async ({ app }) => {
  await app.open({ sessions: variedHistory('2027-01-05', 365, 5) });
  await app.goTo('History');
  await expect(app.button('Newest')).toBeHidden();
  for (const filter of ['All', 'Walked']) {
    for (const day of [/ 20 December/, / 5 December/, / 20 November/]) {
      await app.button(day).scrollIntoViewIfNeeded();
    }
    await app.button('Go to month').tap();
    await expect(app.button(/^November 2026.*in view$/)).toBeVisible();
    await app.button('Close').tap();
    await app.radio(filter).tap();
    await expect(app.button('Go to month')).toContainText('November 2026');
    await app.button('Newest').tap();
    await expect(app.button('Go to month')).toContainText('January 2027');
    await expect(app.rows.first()).toBeInViewport();
    await expect(app.button('Newest')).toBeHidden();
  }
});

test('each page starts at its top, with Earlier and Later in view', async ({ app }) => {
  await app.open({ sessions: runEnding('2027-01-05', 3, { note: 'Tea\n'.repeat(80) }) });
  await app.button(/^Monday, 4 January/).tap();
  await app.text(/^Tea/).evaluate((note) => note.scrollIntoView(false));
  await expect(app.text('Monday, 4 January')).not.toBeInViewport();
  await expect(app.button(/^Later/)).toBeInViewport({ ratio: 1 });
  await app.button(/^Earlier/).tap();
  await expect(app.text('Sunday, 3 January')).toBeInViewport();
});

test('a long note leaves "Also that day" in view', async ({ app }) => {
  const note = 'Tea\n'.repeat(80);
  await app.open({
    sessions: ['06:00', '20:30'].map((at) => sessionAt('2027-01-05', at, { note })),
  });
  await app.button(/^Tuesday, 5 January/).tap();
  await expect(app.button(/^Also that day/)).toBeInViewport({ ratio: 1 });
});

test("a year's walks read back, page by page, as they were logged", async ({ app, page }) => {
  const sessions = variedHistory('2026-12-31', 365, 23);
  const walks = sessions.filter(({ activities }) => activities.includes('walked')).reverse();
  await app.open({ sessions });
  await app.goTo('History');
  await app.radio('Walked').tap();
  for (const [index, { localDate, mood, note }] of walks.entries()) {
    await (index === 0 ? app.rows.first() : app.button(/^Earlier/)).tap();
    const name = new Date(localDate).toLocaleDateString('en-GB', {
      dateStyle: 'long',
      timeZone: 'UTC',
    });
    await expect(page.getByRole('heading', { name: `, ${name}` })).toBeVisible();
    await expect(app.text(mood ? entryOf(MOODS, mood).label : 'No mood logged')).toBeVisible();
    if (note) await expect(app.text(note)).toBeVisible();
  }
  await expect(app.button('Earlier')).toBeDisabled();
});

test('the note box grows with its text', async ({ app }) => {
  await app.open({ sessions: runEnding(TODAY, 1) }, `${TODAY}T08:00Z`);
  await app.button(/^Today is done/).tap();
  await app.button('Edit').tap();
  await app.note.fill('Tea\n'.repeat(40));
  expect(await app.note.evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
});

for (const premium of [false, true]) {
  test(`three varied weeks add up for a ${premium ? 'premium' : 'free'} user`, async ({
    app,
    page,
  }, { outputDir }) => {
    test.slow();
    const random = seededRandom(21_001);
    const [missed, endedEarly] = [9, 17];
    const dayOne = Date.parse('2027-01-04T06:00Z');
    const walks: number[] = [];
    await app.open({ premium }, new Date(dayOne).toISOString());
    for (let day = 0; day < 21; day += 1) {
      if (day === missed) continue;
      await app.relaunch(
        dayOne +
          day * DAY +
          pick(random, [5, 20, 45]) * MINUTE -
          (await page.evaluate(() => Date.now())),
      );
      await app.start(pick(random, SESSION_LENGTHS));
      if (day === endedEarly) {
        await app.button('End early').tap();
        await app.button('End session').tap();
        continue;
      }
      await app.runOut();
      await app.radio(pick(random, MOODS).label).tap();
      for (const { label } of ACTIVITIES.filter(() => chance(random, 0.45))) {
        await app.checkbox(label).tap();
        if (label === 'Walked') walks.push(day);
      }
      await app.button('Save').tap();
    }

    await app.expectStreaks(premium ? 19 : 3, premium ? 19 : 9);
    const walked = (testId: string) => page.getByTestId(testId).and(page.getByLabel('Walked'));
    await expect(walked('day-column')).toHaveCount(walks.filter((day) => day >= 14).length);
    await page.clock.fastForward(10_000);
    await page.screenshot({ path: `${outputDir}/home.png` });
    await app.goTo('History');
    await app.radio('Walked').tap();
    await expect(app.rows).toHaveCount(walks.length);
    await page.screenshot({ path: `${outputDir}/history.png` });
    await app.goTo('Stats');
    if (premium) await app.radio('Walked').tap();
    await expect(walked('heatmap-day')).toHaveCount(premium ? walks.length : 0);
    await page.screenshot({ path: `${outputDir}/stats.png` });
  });
}
