/** Visits every screen and dialog, for checks that hold on all of them. */

import type { ThemeId } from '@morning/rules';
import { variedHistory, type Seed } from '../../testing/histories';
import type { App } from './app';

export const TOUR_TIME = '2027-01-21T06:05:00Z';

export const YEAR_PLAN = { plan: 'annual', expiresAt: '2027-09-01T06:00:00.000Z' } as const;

export function yearOfHistory(themeId: ThemeId): Seed {
  return {
    sessions: variedHistory('2027-01-20', 365, 11),
    premium: YEAR_PLAN,
    settings: { themeId },
  };
}

export async function tour(app: App, visit: (name: string) => Promise<void>): Promise<void> {
  const { page } = app;
  await visit('home');
  await app.button(/^Sound/).click();
  await visit('sound-dialog');
  await app.button('Close').click();

  for (const tab of ['History', 'Stats', 'Milestones', 'Settings']) {
    await app.goTo(tab);
    await visit(tab.toLowerCase());
  }
  await app.button('Delete all data').click();
  await visit('delete-dialog');
  await app.button('Cancel').click();
  await app.button(/^Plan/).click();
  await app.radio(/^Annual.*\$/).waitFor();
  await visit('paywall');
  await app.button('Close').click();

  await app.goTo('Home');
  await app.start();
  await page.clock.fastForward('17:50');
  await visit('session-dimmed');
  await page.getByRole('timer').click();
  await visit('session');
  await app.button('End early').click();
  await visit('end-dialog');
  await app.button('Keep going').click();
  await app.runOut();
  await app.radio('Calm').click();
  await app.checkbox('Stretched').click();
  await app.checkbox('Read').click();
  await visit('check-in');
  await app.button('Save').click();
  await app.button('Start').waitFor();
  await visit('saved');
  await page.clock.fastForward(10_000);

  await app.goTo('History');
  await app.rows.first().click();
  await visit('session-detail');
  await app.button('Back').click();

  await app.goTo('Stats');
  await app.button(/^(Unlock|Read: )/).click();
  await visit('stats-opened');
}
