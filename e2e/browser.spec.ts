/** Second tabs, dialogs, themes and dimming. */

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
  await expect(app.rows).toHaveText([/90 min.*Calm/, /45 min.*Calm/]);
});

test('a tap outside a dialog cancels it, and one inside does not', async ({ app, page }) => {
  await app.open();
  await app.start();
  await app.button('End early').tap();
  await page.getByRole('dialog').getByRole('heading').tap();
  await expect(app.button('Keep going')).toBeVisible();
  await page.touchscreen.tap(30, 60);
  await expect(app.button('Keep going')).toBeHidden();
  await expect(app.timer).toBeVisible();
});

test('a covered tab is out of reach of the keyboard and screen readers', async ({ app, page }) => {
  await app.open();
  await app.goTo('Settings');
  await app.goTo('Milestones');
  await expect(page.getByRole('radio')).toHaveCount(0);
  for (let presses = 0; presses < 12; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[role=radio]:focus, [role=button]:focus')).toHaveCount(0);
  }
});

test('a new theme reaches the tabs, the screens over them and the toasts', async ({ app }) => {
  const [text, raised] = ['rgb(240, 241, 250)', 'rgb(72, 70, 137)'];
  await app.open({ premium: true });
  await app.goTo('Settings');
  await app.radio('Midnight').tap();
  await app.goTo('Home');
  await expect(app.text('Your morning')).toHaveCSS('color', text);
  await expect(app.text('Home')).toHaveCSS('color', 'rgb(175, 168, 255)');
  await app.start();
  await expect(app.timer).toHaveCSS('color', text);
  await app.runOut();
  await app.button('Skip').tap();
  await expect(app.text('Morning saved').locator('..')).toHaveCSS('background-color', raised);
});

test('the toggle tells of a pause from outside, and a tap brings the sound back', async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  await expect.poll(() => app.playing()).toEqual(['rain']);
  await page.evaluate(() => window.played.forEach((media) => media.pause()));
  await app.button('Play Rain').tap();
  await expect.poll(() => page.evaluate(() => window.played[1]?.volume)).toBe(1);
  expect(await app.playing()).toEqual(['rain']);
});
