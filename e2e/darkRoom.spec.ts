/** Nothing glares: dimming, the way back from it, and the launch of a dark theme. */

import type { Page } from '@playwright/test';
import { expect, test, type App } from './support/app';

const DIMMED_TEXT = 'rgb(142, 142, 154)';

/** The mean of all that is on screen, from 0 for black to 1 for white. */
async function brightness(page: Page): Promise<number> {
  const bytes = [...(await page.screenshot({ type: 'jpeg', quality: 20 }))];
  return page.evaluate(async (picture) => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(picture)]));
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    canvas.drawImage(image, 0, 0);
    const { data } = canvas.getImageData(0, 0, image.width, image.height);
    const colours = data.filter((_, index) => index % 4 !== 3);
    return colours.reduce((sum, value) => sum + value, 0) / colours.length / 255;
  }, bytes);
}

/** Time then stands still until the test moves it. */
async function leaveUntouched({ page, timer }: App): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 31_000);
  await expect(timer).toHaveCSS('color', DIMMED_TEXT);
}

async function expectGradualLight(page: Page): Promise<void> {
  expect(await brightness(page)).toBeLessThan(0.2);
  await page.clock.runFor(750);
  expect(await brightness(page)).toBeCloseTo(0.5, 0.5);
  await page.clock.runFor(1000);
  expect(await brightness(page)).toBeGreaterThan(0.8);
}

test('Session dims after 30 seconds; Mute leaves it so, and another touch brightens it gradually', async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  await expect.poll(() => app.playing()).toEqual(['rain']);
  await page.clock.fastForward(20_000);
  await expect(app.timer).not.toHaveCSS('color', DIMMED_TEXT);
  await leaveUntouched(app);
  await app.button('Mute Rain').tap();
  await app.button('Unmute Rain').waitFor();
  await page.clock.runFor(2000);
  expect(await brightness(page)).toBeLessThan(0.1);
  await app.timer.tap();
  await expectGradualLight(page);
});

test('Check-in brightens gradually, and takes a tap at once', async ({ app, page }) => {
  await app.open();
  await app.start();
  await leaveUntouched(app);
  await page.clock.fastForward('59:30');
  await app.radio('Calm').tap();
  await expect(app.radio('Calm')).toBeChecked();
  await expectGradualLight(page);
});

test('a touch on the words of an open dialog undims it', async ({ app }) => {
  await app.open();
  await app.start();
  await app.button('End early').tap();
  // Taking the focus starts the 30 seconds again, so it must come before the clock jumps.
  await expect(app.button('Keep going')).toBeFocused();
  await leaveUntouched(app);
  await app.text('End early?').tap();
  await expect(app.text('End early?')).not.toHaveCSS('color', DIMMED_TEXT);
});

test('a dark theme launches dark, while its code and its fonts load', async ({ app, page }) => {
  await app.open({ premium: true, settings: { themeId: 'midnight' } });
  const grounds: string[] = [];
  await page.route(/\.(js|ttf)$/, async (route) => {
    const painted = await page.evaluate(async () => {
      while (!document.body) await new Promise((resolve) => setTimeout(resolve));
      return [...document.querySelectorAll('body, div')].map(
        (each) => getComputedStyle(each).backgroundColor,
      );
    });
    grounds.push(painted.findLast((colour) => colour !== 'rgba(0, 0, 0, 0)') ?? 'white');
    await route.continue();
  });
  await page.reload();
  await app.expectStreaks(0, 0);
  expect([...new Set(grounds)]).toEqual(['rgb(13, 16, 36)']);
});
