/** Stands in for a phone's large text, and finds what does not fit. */

import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Doubles whatever text has appeared since the last call. Icons keep their size. */
export function doubleText(page: Page): Promise<void> {
  return page.evaluate(() => {
    // The web build drops `maxFontSizeMultiplier`, so it is read from React's own tree.
    const limitOf = (fiber?: Fiber | null): number =>
      fiber ? (fiber.memoizedProps?.maxFontSizeMultiplier ?? limitOf(fiber.return)) : 2;
    for (const text of document.querySelectorAll<HTMLElement>('[dir], input, textarea')) {
      const { fontSize, fontFamily } = getComputedStyle(text);
      if (text.style.fontSize || !fontFamily.includes('Nunito')) continue;
      const fiber = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      text.style.fontSize = `${parseFloat(fontSize) * limitOf(fiber)}px`;
    }
  });
}

/** The words of each shown text or control that passes the edge of the screen or of its parent. */
export function overflowing(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll('[dir=auto], [role], input, textarea'))
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => {
        const { left, right, bottom } = element.getBoundingClientRect();
        const parent = element.parentElement?.getBoundingClientRect();
        const room = parent?.height ? parent : { left: 0, right: innerWidth, bottom: Infinity };
        return (
          left < Math.max(room.left, 0) - 1 ||
          right > Math.min(room.right, innerWidth) + 1 ||
          bottom > room.bottom + 1
        );
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}
