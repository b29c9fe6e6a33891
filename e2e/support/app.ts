/** Drives the web build as a user would. Every test also fails on an error or an outside request. */

import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { MINUTE, storageEntries, TODAY, type Seed } from '../../testing/histories';

declare global {
  interface Window {
    /** Every sound that the page began to play. */
    played: HTMLMediaElement[];
  }
}

/** Fills storage from a page of the same origin that is not the app. */
export async function seedStorage(page: Page, seed: Seed): Promise<void> {
  await page.goto('/metadata.json');
  await page.evaluate((entries) => {
    localStorage.clear();
    Object.assign(localStorage, entries);
  }, storageEntries(seed));
}

export class App {
  constructor(readonly page: Page) {}

  async open(seed: Seed = {}, time = `${TODAY}T06:05:00Z`): Promise<void> {
    await this.page.clock.install({ time });
    await this.page.addInitScript(() => {
      // A test taps faster than any person, and its taps must not pass for double taps.
      let taps = 0;
      addEventListener('pointerdown', () => (taps += 1), true);
      Object.defineProperty(Event.prototype, 'timeStamp', {
        get: () => performance.now() + taps * 1000,
      });
      window.played = [];
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        if (!window.played.includes(this)) window.played.push(this);
        this.dataset.name = /(\w+)\.\w+\.wav/.exec(this.src)?.[1];
        return play.call(this);
      };
    });
    await seedStorage(this.page, seed);
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Kills the app, lets time pass, and opens it again. */
  async relaunch(afterMs = 0): Promise<void> {
    await this.page.goto('/metadata.json');
    await this.page.clock.fastForward(afterMs);
    await this.page.goto('/');
  }

  /** Leaves the app in the background, as a locked phone does, and returns to it. */
  async leaveFor(ms: number): Promise<void> {
    await this.setVisibility('hidden');
    await this.page.clock.fastForward(ms);
    await this.setVisibility('visible');
  }

  private setVisibility(state: DocumentVisibilityState): Promise<void> {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  radio(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  checkbox(name: string): Locator {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  get note(): Locator {
    return this.page.getByRole('textbox', { name: 'Note' });
  }

  get rows(): Locator {
    return this.page.getByTestId('session-row');
  }

  get checkInTitle(): Locator {
    return this.text(/^\d\d screen-free minutes$/);
  }

  get timer(): Locator {
    return this.page.getByRole('timer');
  }

  /** A day of the seven-day chart, when it has these minutes. */
  chartWith(day: string, minutes: number): Locator {
    return this.page
      .getByTestId('day-column')
      .and(this.page.getByLabel(`${day}: ${minutes} minutes`));
  }

  tab(name: string): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  async goTo(tab: string): Promise<void> {
    await this.tab(tab).tap();
  }

  /** Presses Tab until the control has the focus. */
  async tabTo(control: Locator): Promise<void> {
    await expect(async () => {
      await this.page.keyboard.press('Tab');
      expect(await control.evaluate((element) => element.matches(':focus'))).toBe(true);
    }).toPass({ intervals: [10], timeout: 10_000 });
  }

  async start(minutes = 60): Promise<void> {
    await this.radio(`${minutes} min`).tap();
    await this.button('Start').tap();
    await this.timer.waitFor();
  }

  /** Lets the running session reach zero with the screen open. */
  async runOut(): Promise<void> {
    const [minutes = 0, seconds = 0] = (await this.timer.innerText()).split(':').map(Number);
    await this.page.clock.fastForward(minutes * MINUTE + (seconds - 2) * 1000);
    await this.page.clock.runFor(2000);
    await this.checkInTitle.waitFor();
  }

  async completeMorning(minutes = 60): Promise<void> {
    await this.start(minutes);
    await this.runOut();
    await this.radio('Calm').tap();
    await this.button('Save').tap();
  }

  async expectStreaks(current: number, best: number): Promise<void> {
    await expect(this.page.getByLabel(`Current streak: ${current}`, { exact: true })).toBeVisible();
    await expect(this.page.getByLabel(`Best streak: ${best}`, { exact: true })).toBeVisible();
  }

  /** The sounds that began to play since the app was opened. */
  played(): Promise<(string | undefined)[]> {
    return this.page.evaluate(() => window.played.map((media) => media.dataset.name));
  }

  /** The sounds that are audibly playing now. */
  playing(): Promise<(string | undefined)[]> {
    return this.page.evaluate(() =>
      window.played
        .filter((media) => !media.paused && !media.muted && media.currentTime > 0)
        .map((media) => media.dataset.name),
    );
  }
}

export const test = base.extend<{ app: App }>({
  app: async ({ page, context, baseURL }, run) => {
    const troubles: string[] = [];
    context.on('weberror', (error) => troubles.push(error.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error') troubles.push(message.text());
    });
    context.on('request', (request) => {
      if (!request.url().startsWith(`${baseURL}/`)) troubles.push(request.url());
    });
    await run(new App(page));
    expect(troubles).toEqual([]);
  },
});

export { expect };
