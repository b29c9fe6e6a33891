/** Stands in for a phone's large text, and finds what sticks out sideways. */

import type { Page } from '@playwright/test';

/** The web build drops `maxFontSizeMultiplier`, so the app's limits are repeated here. */
const TEXT_LIMITS: [selector: string, limit: number][] = [
  ['[role=timer]', 1.1],
  ['[role=timer] + div', 1.5],
  ['[role=tab] div', 1.2],
  ['[role=img][aria-label*=minutes] div', 1.1],
  ['[role=group][aria-label*=": "] > :first-child', 1.4],
  ['[role=group][aria-label*=": "] > :nth-child(2):last-child', 1.7],
  ['[aria-label="Previous month"] + *', 1.5],
];

/** Doubles whatever text has appeared since the last call. Icons keep their size. */
export function doubleText(page: Page): Promise<void> {
  return page.evaluate((limits) => {
    const texts = document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea');
    for (const text of Array.from(texts)) {
      const { fontSize, fontFamily } = getComputedStyle(text);
      if (text.style.fontSize || /ionicons/i.test(fontFamily)) continue;
      const scale = limits.find(([selector]) => text.matches(selector))?.[1] ?? 2;
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    }
  }, TEXT_LIMITS);
}

/** The words of each shown text or control that passes the side of the screen or of its parent. */
export function overflowing(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll('[dir=auto], [role], input, textarea'))
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const parent = element.parentElement?.getBoundingClientRect();
        const room = parent?.width ? parent : { left: 0, right: innerWidth };
        return left < Math.max(room.left, 0) - 1 || right > Math.min(room.right, innerWidth) + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}
