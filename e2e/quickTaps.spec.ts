/** Touches with set times: a slow double tap, and quick taps that must all count. */

import type { Locator } from '@playwright/test';
import { variedHistory } from '../testing/histories';
import { expect, test } from './support/app';
import { centreOf, touch } from './support/finger';

const SEED = { sessions: variedHistory('2027-01-05', 365, 3) };
// Long after any tap that led up to the test's own.
const LATER = 1_000_000;

async function tapFourTimes(control: Locator): Promise<void> {
  const spot = await centreOf(control);
  for (const at of [0, 280, 560, 840]) await touch(control.page(), spot, LATER + at, 60);
}

test('a second tap that goes down in time does nothing, however late it lifts', async ({
  app,
  page,
}) => {
  await app.open(SEED);
  const spot = await centreOf(app.button(/^Sound/));
  await touch(page, spot, LATER, 60);
  await app.radio('Rain').waitFor();
  await touch(page, spot, LATER + 300, 120);
  await page.waitForTimeout(200);
  await expect(app.radio('Rain')).toBeChecked();
});

test('a tap on a toast that lies over Start starts nothing, and nor does a second', async ({
  app,
  page,
}) => {
  await app.open(SEED);
  await app.completeMorning();
  const toast = app.text('Morning saved');
  const { x, y, width, height } = (await toast.boundingBox())!;
  const spot = { x: x + width - 2, y: y + height / 2 };
  await app.button('Start').evaluate((start, at) => {
    // Whatever the layout, Start is then under the finger.
    const box = start.getBoundingClientRect();
    start.style.translate = `${at.x - box.x - 20}px ${at.y - box.y - 20}px`;
  }, spot);
  for (const at of [0, 200]) await touch(page, spot, LATER + at, 60);
  await expect(toast).toBeHidden({ timeout: 2000 });
  await expect(app.timer).toBeHidden();
  await touch(page, spot, LATER + 2000, 60);
  await expect(app.timer).toBeVisible();
});

test('four quick taps on Show go four months on', async ({ app }) => {
  await app.open(SEED);
  await app.goTo('History');
  await app.button('Go to month').tap();
  await app.button(/^March 2026/).tap();
  await tapFourTimes(app.button(/^Show/));
  await expect(app.rows.first()).toHaveAccessibleName(/31 July 2026/);
});

test('four quick taps on Earlier go four pages back', async ({ app }) => {
  await app.open(SEED);
  await app.button(/^Tuesday, 5 January/).tap();
  await tapFourTimes(app.button(/^Earlier/));
  await expect(app.text('Friday, 1 January')).toBeVisible();
});
