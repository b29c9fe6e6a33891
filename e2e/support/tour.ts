/** Visits every screen and dialog, for checks that hold on all of them. */

import { ACTIVITIES, type ThemeId } from '@morning/rules';
import { variedHistory, type Seed } from '../../testing/histories';
import type { App } from './app';

export const TOUR_TIME = '2027-01-21T06:05:00Z';

export const YEAR_PLAN = { plan: 'annual', expiresAt: '2027-09-01T06:00:00.000Z' } as const;

const NOTE =
  'Frost on the roofs. Took the long way round the park and left the phone on the kitchen table.\n\n' +
  'Two chapters with the first coffee.\n\nTomorrow: shoes by the door.';

/** It ends on a missed day, which a freeze covers at launch. */
export function yearOfHistory(themeId: ThemeId): Seed {
  return {
    sessions: variedHistory('2027-01-19', 365, 11),
    premium: YEAR_PLAN,
    settings: { themeId, lastStreakCheckDate: '2027-01-19' },
  };
}

export async function tour(app: App, visit: (name: string) => Promise<void>): Promise<void> {
  const { page } = app;
  await visit('home');
  await app.button(/^Sound/).tap();
  await visit('sound-dialog');
  await app.button('Close').tap();

  for (const tab of ['History', 'Stats', 'Milestones', 'Settings']) {
    await app.goTo(tab);
    await visit(tab.toLowerCase());
  }
  await app.button('Delete all data').tap();
  await visit('delete-dialog');
  await app.button('Cancel').tap();
  await app.button(/^Plan/).tap();
  await app.radio(/^Annual.*\$/).waitFor();
  await visit('paywall');
  await app.button('Close').tap();

  await app.goTo('Home');
  await app.start();
  await page.clock.fastForward('17:50');
  await visit('session-dimmed');
  await page.getByRole('timer').tap();
  await visit('session');
  await app.button('End early').tap();
  await visit('end-dialog');
  await app.button('End session').tap();
  await visit('home-ended-early');
  await app.start();
  await app.runOut();
  await visit('check-in');
  await app.button('Save').tap();
  await visit('check-in-no-mood');
  await app.radio('Calm').tap();
  for (const { label } of ACTIVITIES) await app.checkbox(label).tap();
  await app.note.fill(NOTE);
  await visit('check-in-filled');
  await app.button('Save').tap();
  await app.button('Start').waitFor();
  await visit('saved');
  await page.clock.fastForward(10_000);
  await visit('home-done');

  await app.goTo('History');
  await app.radio('Meditated').tap();
  await visit('history-filtered');
  await app.rows.first().tap();
  await visit('session-detail');
  await app.button('Edit').tap();
  await visit('session-edit');
  await app.button('Cancel').tap();
  await app.button('Back').tap();
  await app.rows.first().waitFor();
  if ((await app.rows.count()) > 1) {
    await app.button('Go to month').tap();
    await visit('month-dialog');
    await app.button(/^March 2026/).tap();
    await visit('history-earlier');
    await app.rows.nth(1).tap();
    await visit('session-leafed');
    await app.button('Back').tap();
  }

  await app.goTo('Stats');
  await app.button('Unlock').or(app.radio('Stretched')).tap();
  await visit('stats-opened');
}
