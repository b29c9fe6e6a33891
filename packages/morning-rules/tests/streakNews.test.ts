import { describe, expect, test } from '@jest/globals';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import { DEFAULT_SETTINGS, streakDayAtStake, streakNews, withSession, type Records } from '../src';
import { freezeOn, momentOn, openOn, PREMIUM, recordsOf } from './support/records';

const YESTERDAY = '2027-01-05';

const newsOf = (records: Records, today = TODAY) =>
  streakNews({ ...DEFAULT_SETTINGS, ...records.settings, ...records }, momentOn(today));

const afterMorning = (records: Records) =>
  openOn({ ...records, sessions: withSession(records.sessions, sessionOn(TODAY)) });

describe('the outlook', () => {
  const earlierThree = runEnding('2026-12-10', 3);

  test.each([
    ['on a first launch', [], 0, null],
    ['after only an early end', [sessionOn(YESTERDAY, { status: 'abandoned' })], 0, null],
    ['while today is open', runEnding(YESTERDAY, 8), 0, 'canGrow'],
    ['after a break', earlierThree, 0, 'startsAgain'],
    ['in a first streak', runEnding(TODAY, 4), 0, null],
    ['on a first morning', runEnding(TODAY, 1), 0, null],
    ['level with the best', [...earlierThree, ...runEnding(TODAY, 3)], 0, null],
    ['one past the best', [...earlierThree, ...runEnding(TODAY, 4)], 0, 'passedBest'],
    ['two past the best', [...earlierThree, ...runEnding(TODAY, 5)], 0, null],
    ['under a best whose sessions are deleted', [...earlierThree, ...runEnding(TODAY, 4)], 9, null],
  ])('%s', (_, sessions, bestStreak, outlook) => {
    const records = openOn(recordsOf(sessions, null, { settings: { bestStreak } }));
    expect(newsOf(records)).toMatchObject({ frozen: [], unfrozen: null, outlook });
  });

  test('is no new start while a freeze may yet come', () => {
    expect(newsOf(recordsOf(runEnding('2027-01-04', 3), '2027-01-04')).outlook).toBeNull();
  });
});

describe('a break', () => {
  const lastSeenOn = (day: string, fields: Partial<Records> = {}) =>
    openOn(recordsOf([sessionOn(day)], day, fields));
  const endedOn = (day: string) => ({
    entitlement: { ...PREMIUM, premium: false, expiresAt: `${day}T12:00:00.000Z` },
  });
  const bothUsed = { freezes: ['2027-01-01', '2027-01-02'].map(freezeOn) };

  test.each([
    ['in a gap of three days', lastSeenOn('2027-01-02'), 2, 'noFreezeLeft'],
    ['with both freezes used before', lastSeenOn('2027-01-04', bothUsed), 0, 'noFreezeLeft'],
    [
      'after a plan ended in the gap',
      lastSeenOn('2027-01-03', endedOn('2027-01-04')),
      1,
      'premiumEnded',
    ],
    [
      'on the day after a plan ended',
      lastSeenOn('2027-01-04', endedOn('2027-01-04')),
      0,
      'premiumEnded',
    ],
  ])("%s keeps its reason through that day's morning", (_, records, frozenCount, reason) => {
    for (const news of [newsOf(records), newsOf(afterMorning(records))]) {
      expect(news.frozen).toHaveLength(frozenCount);
      expect(news.unfrozen).toEqual({ day: YESTERDAY, reason });
    }
    const tomorrow = openOn(afterMorning(records), '2027-01-07');
    expect(newsOf(tomorrow, '2027-01-07')).toMatchObject({ frozen: [], unfrozen: null });
  });

  test('keeps its reason when premium is bought again', () => {
    const lapsed = lastSeenOn('2027-01-03', endedOn('2027-01-04'));
    expect(newsOf({ ...lapsed, entitlement: PREMIUM }).unfrozen?.reason).toBe('premiumEnded');
  });

  test('is found among the mornings that were done while the check waited', () => {
    const days = ['2026-12-31', '2027-01-03', YESTERDAY].map((day) => sessionOn(day));
    expect(newsOf(openOn(recordsOf(days, '2026-12-31'))).unfrozen?.day).toBe('2027-01-04');
  });

  test.each([
    ['a free user', lastSeenOn('2027-01-04', { entitlement: null })],
    ['a plan that ended long ago', lastSeenOn('2027-01-04', endedOn('2026-10-01'))],
    ['premium bought after it', recordsOf([sessionOn('2027-01-04')], TODAY)],
  ])('is not put down to freezes for %s', (_, records) => {
    expect(newsOf(records)).toMatchObject({ unfrozen: null, outlook: 'startsAgain' });
  });
});

test.each([
  ['a first day', [], 1],
  ['the next day of a streak', runEnding(YESTERDAY, 8), 9],
  ['nothing, on a day that counts', runEnding(TODAY, 9), null],
])('a session has at stake %s', (_, sessions, streakDay) => {
  expect(streakDayAtStake(recordsOf(sessions), TODAY)).toBe(streakDay);
});
