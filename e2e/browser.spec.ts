/** Second tabs, double clicks, scroll positions and dimming. */

import { runEnding, TODAY } from '../testing/histories';
import { App, expect, test } from './support/app';

test("two tabs keep each other's sessions", async ({ app, context }) => {
  await app.open();
  const other = new App(await context.newPage());
  await other.page.goto('/');
  await other.expectStreaks(0, 0);

  for (const [tab, minutes] of [
    [app, 45],
    [other, 90],
  ] as const) {
    await tab.page.bringToFront();
    await tab.completeMorning(minutes);
    await tab.expectStreaks(1, 1);
  }

  await app.relaunch();
  await app.goTo('History');
  await expect(app.rows).toHaveText([/90 min · Calm/, /45 min · Calm/]);
});

test('a double click on Save stays on Home', async ({ app, page }) => {
  await app.open();
  await app.start();
  await app.runOut();
  await app.radio('Calm').click();
  await app.button('Save').dblclick({ delay: 40 });
  await expect(app.text('Saved: Calm')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await app.expectStreaks(1, 1);
});

test('History keeps its place and its filter after an edit', async ({ app }) => {
  const sessions = runEnding('2027-01-05', 30, { activities: ['read'] });
  await app.open({ sessions }, `${TODAY}T08:00Z`);
  await app.goTo('History');
  await app.radio('Read').click();
  const row = app.button(/^Sunday, 27 December 2026/);
  await row.scrollIntoViewIfNeeded();
  await expect(app.radio('Read')).not.toBeInViewport();
  const place = await row.boundingBox();

  await row.click();
  await app.radio('Focused').click();
  await app.button('Save').click();

  await expect(row).toContainText('Focused');
  await expect.poll(() => row.boundingBox()).toEqual(place);
  await expect(app.radio('Read')).toBeChecked();
});

test('the first morning after a launch leaves the tabs as they were', async ({ app }) => {
  await app.open();
  const button = await app.button('Start').elementHandle();
  await app.completeMorning();
  await app.expectStreaks(1, 1);
  expect(await button?.isVisible()).toBe(true);
});

test('a new theme reaches the tabs, the screens over them and the toasts', async ({ app }) => {
  const [text, page] = ['rgb(240, 241, 250)', 'rgb(13, 16, 36)'];
  await app.open({ premium: true });
  await app.goTo('Settings');
  await app.radio('Midnight').click();
  await app.goTo('Home');
  await expect(app.text('Good morning')).toHaveCSS('color', text);
  await expect(app.text('Home')).toHaveCSS('color', 'rgb(175, 168, 255)');
  await app.start();
  await expect(app.timer).toHaveCSS('color', text);
  await app.runOut();
  await app.button('Skip').click();
  await expect(app.text('Morning saved')).toHaveCSS('color', page);
});

test('Session dims after 30 seconds, and a touch brightens it', async ({ app, page }) => {
  await app.open();
  await app.start();
  const bright = await app.timer.evaluate((timer) => getComputedStyle(timer).color);
  await page.clock.fastForward(20_000);
  await expect(app.timer).toHaveCSS('color', bright);
  await page.clock.fastForward(10_000);
  await expect(app.timer).not.toHaveCSS('color', bright, { timeout: 2000 });
  await app.timer.click();
  await expect(app.timer).toHaveCSS('color', bright);
});
