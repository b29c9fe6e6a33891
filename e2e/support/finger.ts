/** Raw touches that are given their times, so that a busy machine cannot stretch a gap. */

import type { Locator, Page } from '@playwright/test';

interface Spot {
  x: number;
  y: number;
}

export async function centreOf(control: Locator): Promise<Spot> {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function touch(page: Page, spot: Spot, downAt: number, heldMs = 0): Promise<void> {
  const cdp = await page.context().newCDPSession(page);
  for (const [type, touchPoints, time] of [
    ['touchStart', [spot], downAt],
    ['touchEnd', [], downAt + heldMs],
  ] as const) {
    await page.evaluate(
      (value) => void Object.defineProperty(Event.prototype, 'timeStamp', { value }),
      time,
    );
    await cdp.send('Input.dispatchTouchEvent', { type, touchPoints: [...touchPoints] });
  }
}
