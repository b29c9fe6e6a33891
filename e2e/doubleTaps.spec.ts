/** A double tap on any control that opens or closes something does just what one tap does. */

import type { Locator } from '@playwright/test';
import { MINUTE, TODAY, variedHistory, type Seed } from '../testing/histories';
import { App, expect, test } from './support/app';
import { centreOf, touch } from './support/finger';

type Journey = (app: App, tap: (control: Locator) => Promise<void>) => Promise<void>;

const GAP_MS = 120;
const HELD_MS = 400;
const START = Date.parse(`${TODAY}T06:05:00Z`);
const SEED: Seed = { sessions: variedHistory('2027-01-05', 40, 3) };

const JOURNEYS: Record<string, Journey> = {
  async 'a morning'(app, tap) {
    for (const way of [app.radio('Rain'), app.radio('No sound'), app.button('Close')]) {
      await tap(app.button(/^Sound/));
      await tap(way);
    }
    for (const name of ['Start', 'End early', 'Keep going', 'End early', 'End session']) {
      await tap(app.button(name));
    }
    for (const [index, name] of ['Skip mood', 'Save'].entries()) {
      await tap(app.button('Start'));
      await app.page.clock.setFixedTime(START + (index + 1) * 61 * MINUTE);
      await app.radio('Calm').press('Space');
      await tap(app.button(name));
      await tap(app.text('Morning saved'));
    }
    for (const way of [/^Today is done/, /^Tuesday, 5 January/]) {
      await tap(app.button(way));
      await tap(app.button('Back'));
    }
  },

  async History(app, tap) {
    await tap(app.tab('History'));
    for (const row of [0, 1, 2, 3]) {
      await tap(app.rows.nth(row));
      await tap(app.button('Back'));
    }
    await tap(app.rows.nth(1));
    for (const names of [
      ['Cancel', 'Discard'],
      ['Back', 'Keep editing', 'Save'],
    ]) {
      await tap(app.button('Edit'));
      await app.checkbox('Read').press('Space');
      for (const name of names) await tap(app.button(name));
    }
    for (const name of ['Edit', 'Back', 'Delete', 'Keep session', 'Delete', 'Delete session']) {
      await tap(app.button(name));
    }
    for (const name of ['Go to month', 'Close', 'Go to month', /^December 2026/, /^Show January/]) {
      await tap(app.button(name));
    }
  },

  async 'premium and Settings'(app, tap) {
    for (const sound of ['Forest', 'Ocean', 'Fireplace']) {
      await tap(app.button(/^Sound/));
      await tap(app.radio(`${sound}, locked`));
      await tap(app.button('Close'));
    }
    await tap(app.tab('Settings'));
    for (const way of [app.radio(/^Midnight/), app.radio(/^Ocean/), app.button(/^Plan/)]) {
      await tap(way);
      await tap(app.button('Close'));
    }
    await tap(app.tab('Stats'));
    for (const name of ['Unlock', 'Buy', /^Monday, 4 January/, 'Back']) await tap(app.button(name));
    for (const name of ['Breathed', 'Stretched']) await tap(app.radio(name));
    await tap(app.button('See Stretched in History'));
    await tap(app.tab('Settings'));
    for (const name of ['Delete all data', 'Cancel', 'Delete all data'])
      await tap(app.button(name));
    await app.page.getByRole('textbox').fill('DELETE');
    await tap(app.button('Delete everything'));
  },
};

/** What is shown, typed into and stored after each step of a journey. */
async function travel(app: App, journey: Journey, taps: number): Promise<object[]> {
  const { page } = app;
  const states: object[] = [];
  await app.open(SEED);
  await page.clock.setFixedTime(START);
  await journey(app, async (control) => {
    const spot = await centreOf(control);
    for (let count = 0; count < taps; count += 1) {
      await touch(page, spot, (states.length + 1) * 2000 + count * GAP_MS, count * HELD_MS);
      await page.waitForTimeout(GAP_MS);
    }
    const shown = await page.locator('body').ariaSnapshot();
    states.push({
      after: String(control),
      // Toasts come and go, and a list draws its lower rows, in their own time.
      shown: shown
        .replace(/^.*- status[^]*$/m, '')
        .split('\n')
        .slice(0, (await app.rows.first().isVisible()) ? 14 : undefined),
      dialogs: await page.getByRole('dialog').allInnerTexts(),
      isTyping: await page.locator('textarea:focus').count(),
      stored: await page.evaluate(() =>
        JSON.stringify(Object.entries(localStorage).sort()).replace(
          /[\da-f]{8}-[\da-f-]{27}|checkedAt[^,}]*/g,
          '',
        ),
      ),
    });
  });
  return states;
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
]) {
  test.describe(`at ${viewport.width} by ${viewport.height}`, () => {
    test.use({ viewport });

    for (const [name, journey] of Object.entries(JOURNEYS)) {
      test(`double taps through ${name}`, async ({ app, browser }) => {
        const other = await browser.newPage();
        const single = await travel(new App(other), journey, 1);
        await other.close();
        expect(await travel(app, journey, 2)).toEqual(single);
      });
    }
  });
}
