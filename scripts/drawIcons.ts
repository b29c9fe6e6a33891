/** Draws the app's icon, splash mark and favicon: a sun rising inside the timer's ring. */

import { chromium } from '@playwright/test';
import { PALETTES } from '../apps/mobile/src/constants/theme';
import { chromiumOptions } from '../testing/chromium';

const { gradient, accent } = PALETTES['lavender-dawn'];
const SUN = '#F6A96B';

const MARK = `
  <g fill="none" stroke="${accent}" stroke-linecap="round">
    <circle r="32" stroke-width="6" opacity="0.18"/>
    <path d="M0 -32A32 32 0 1 1 -27.7 -16" stroke-width="6"/>
    <path d="M-14 6A14 14 0 0 1 14 6Z" fill="${SUN}" stroke="none"/>
    <path d="M-19 6H19M-9 14H9" stroke-width="3.5"/>
  </g>`;

const IMAGES = [
  { name: 'icon', pixels: 1024, span: 100, hasGround: true },
  { name: 'favicon', pixels: 96, span: 80, hasGround: true },
  // Android crops an adaptive icon and a splash to the middle two thirds.
  { name: 'mark', pixels: 1024, span: 140, hasGround: false },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, pixels, span, hasGround } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    const ground = hasGround ? `linear-gradient(${gradient.join()})` : 'none';
    await page.setContent(`
      <body style="margin: 0; background: ${ground}">
        <svg style="display: block" viewBox="${-span / 2} ${-span / 2} ${span} ${span}">${MARK}</svg>
      </body>`);
    await page.screenshot({ path: `apps/mobile/assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
