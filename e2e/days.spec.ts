/** Days, streaks and the timer across time zones, clock changes, midnight and the background. */

import { daysFrom, type Day, type Session } from '@morning/rules';
import { DAY, MINUTE, runEnding, sessionOn, TODAY } from '../testing/histories';
import { expect, test } from './support/app';

function morningsFrom(first: Day, count: number, offset: string): Session[] {
  return daysFrom(first, count).map((day) =>
    sessionOn(day, { startedAt: new Date(`${day}T05:30:00${offset}`).toISOString() }),
  );
}

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('five mornings ending today are a streak of 5 at 07:00', async ({ app }) => {
    await app.open({ sessions: morningsFrom('2027-01-02', 4, '+09:00') }, `${TODAY}T06:00+09:00`);
    await app.completeMorning();
    await app.expectStreaks(5, 5);
    await expect(app.chartWith('Wednesday, 6 January', 60)).toBeVisible();
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('five mornings ending yesterday are a streak of 5 at 21:00', async ({ app }) => {
    await app.open({ sessions: morningsFrom('2027-01-01', 5, '-08:00') }, `${TODAY}T21:00-08:00`);
    await app.expectStreaks(5, 5);
  });
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a streak runs through the start of summer time', async ({ app }) => {
    await app.open({ sessions: morningsFrom('2027-03-27', 2, '+01:00') }, '2027-03-29T00:30+02:00');
    await app.completeMorning();
    await app.expectStreaks(3, 3);
  });
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('every day of 2026 is a streak of 365', async ({ app }) => {
    const sessions = morningsFrom('2026-01-01', 365, '-05:00');
    await app.open({ sessions }, '2026-12-31T22:00-05:00');
    await app.expectStreaks(365, 365);
  });

  test('an hour from 01:30 ends at 01:30 when the clocks go back', async ({ app }) => {
    await app.open({}, '2026-11-01T01:30-04:00');
    await app.start();
    await expect(app.timer).toHaveAccessibleName('60 minutes left');
    await expect(app.text(/^Ends at 0?1:30/)).toBeVisible();
    await app.runOut();
    await app.button('Skip').tap();
    await app.expectStreaks(1, 1);
    await expect(app.chartWith('Sunday, 1 November', 60)).toBeVisible();
  });
});

test('an hour from 23:40 belongs to its start date and spends no freeze', async ({ app }) => {
  await app.open({ sessions: runEnding('2027-01-05', 2), premium: true }, `${TODAY}T23:40Z`);
  await app.start();
  await app.leaveFor(30 * MINUTE);
  await expect(app.timer).toHaveAccessibleName('30 minutes left');
  await app.runOut();
  await app.button('Skip').tap();
  await app.expectStreaks(3, 3);
  await expect(app.chartWith('Wednesday, 6 January', 60)).toBeVisible();
  await expect(app.chartWith('Thursday, 7 January', 0)).toBeVisible();
  await app.goTo('Settings');
  await expect(app.text('Freezes left this month: 2')).toBeVisible();
});

test('left open overnight, the chart, the week and the streak move on', async ({ app, page }) => {
  await app.open({ sessions: runEnding('2027-01-09', 3) }, '2027-01-10T23:00Z');
  await app.expectStreaks(3, 3);
  await expect(app.text('3 of 5')).toBeVisible();
  await page.clock.fastForward(7 * 60 * MINUTE);
  await app.expectStreaks(0, 3);
  await expect(app.text('0 of 5')).toBeVisible();
  await expect(app.chartWith('Monday, 11 January', 0)).toBeVisible();
});

test('a frozen Tuesday joins Monday and Wednesday into a streak of 2', async ({ app }) => {
  await app.open({ premium: true }, '2027-01-04T06:00Z');
  await app.completeMorning();
  await app.expectStreaks(1, 1);
  await app.relaunch(2 * DAY);
  await app.completeMorning();
  await app.expectStreaks(2, 2);
});

test('a goal met on Sunday starts again on Monday', async ({ app }) => {
  const seed = { sessions: runEnding('2027-01-10', 3), settings: { weeklyGoal: 3 } };
  await app.open(seed, '2027-01-10T08:00Z');
  await expect(app.text('3 of 3')).toBeVisible();
  await app.leaveFor(DAY);
  await expect(app.text('0 of 3')).toBeVisible();
});

test('an hour locked for 20 minutes has 40 left', async ({ app }) => {
  await app.open();
  await app.start();
  await app.leaveFor(20 * MINUTE);
  await expect(app.timer).toHaveAccessibleName('40 minutes left');
});

test('coming back 4 minutes after zero opens Check-in with no chime', async ({ app }) => {
  await app.open();
  await app.start();
  await app.leaveFor(64 * MINUTE);
  await app.button('Skip').tap();
  await app.expectStreaks(1, 1);
  expect(await app.played()).not.toContain('chime');
});

test('the timer runs on when the sound is interrupted', async ({ app, page }) => {
  await app.open();
  await app.start();
  await expect.poll(() => app.playing()).toEqual(['rain']);
  await page.evaluate(() => window.played.forEach((media) => media.pause()));
  await page.clock.fastForward(5 * MINUTE);
  await expect(app.timer).toHaveAccessibleName('55 minutes left');
});

test('1,500 sessions with full notes in Japanese all load', async ({ app }) => {
  await app.open({ sessions: runEnding('2027-01-05', 1500, { note: '朝の光。'.repeat(500) }) });
  await app.expectStreaks(1500, 1500);
  await app.goTo('History');
  await app.rows.first().tap();
  await app.button('Edit').tap();
  await expect(app.text('Limit reached · 2,000 / 2,000')).toBeVisible();
});
