import { describe, expect, test } from '@jest/globals';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import { streakDayAtStake, withSession, type Records } from '../src';
import { freezeOn, newsOf, openOn, PREMIUM, recordsOf } from './support/records';

const YESTERDAY = '2027-01-05';

const afterMorning = (records: Records) =>
  openOn({ ...records, sessions: withSession(records.sessions, sessionOn(TODAY)) });

describe('the outlook', () => {
  const earlierThree = runEnding('2026-12-10', 3);

  test.each([
    ['on a first launch', [], 0, null],
    ['after only an early end', [sessionOn(YESTERDAY, { status: 'abandoned' })], 0, null],
    ['while today is open', runEnding(YESTERDAY, 8), 0, 'canGrow'],
    ['after a break', earlierThree, 0, 'startsAgain'],
    ['after a streak whose sessions are all deleted', [], 4, 'startsAgain'],
    ['in a first streak of two', runEnding(TODAY, 2), 0, null],
    ['in a first streak of three', runEnding(TODAY, 3), 0, 'longest'],
    ['level with the best', [...earlierThree, ...runEnding(TODAY, 3)], 0, 'longest'],
    ['two past the best', [...earlierThree, ...runEnding(TODAY, 5)], 0, 'longest'],
    ['one short of a best whose sessions are deleted', runEnding(TODAY, 4), 5, null],
  ])('%s', (_, sessions, bestStreak, outlook) => {
    const records = openOn(recordsOf(sessions, null, { settings: { bestStreak } }));
    expect(newsOf(records)).toMatchObject({ frozen: [], unfrozen: null, outlook });
  });

  test('is no new start while a freeze may yet come', () => {
    const records = openOn(recordsOf(runEnding('2027-01-04', 3)), '2027-01-04');
    expect(newsOf(records).outlook).toBeNull();
  });
});

describe('a break', () => {
  const lastSeenOn = (day: string, fields: Partial<Records> = {}) =>
    recordsOf([sessionOn(day)], day, fields);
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
  ])("%s keeps its reason through that day's morning", (_, before, frozenCount, reason) => {
    const records = openOn(before);
    for (const news of [newsOf(records), newsOf(afterMorning(records))]) {
      expect(news.frozen).toHaveLength(frozenCount);
      expect(news.unfrozen).toEqual({ day: YESTERDAY, reason });
    }
    const tomorrow = openOn(afterMorning(records), '2027-01-07');
    expect(newsOf(tomorrow, '2027-01-07')).toMatchObject({ frozen: [], unfrozen: null });
  });

  test('is told while its day is on the chart, and no longer', () => {
    const broken = openOn(lastSeenOn('2027-01-02'));
    const toldOn = (day: string) => newsOf(openOn(broken, day), day).unfrozen;
    expect(toldOn('2027-01-11')).toEqual({ day: YESTERDAY, reason: 'noFreezeLeft' });
    expect(toldOn('2027-01-12')).toBeNull();
  });

  test('loses its reason once another plan is held', () => {
    const lapsed = openOn(lastSeenOn('2027-01-03', endedOn('2027-01-04')));
    expect(newsOf({ ...lapsed, entitlement: PREMIUM }).unfrozen).toBeNull();
  });

  test.each(['2027-01-04', null])('is not told while the check date is %s', (checked) => {
    const waiting = recordsOf([sessionOn('2027-01-04')], checked, bothUsed);
    expect(newsOf(waiting)).toMatchObject({ unfrozen: null, outlook: null });
  });

  test.each([
    ['a free user', lastSeenOn('2027-01-04', { entitlement: null })],
    [
      'a plan that still ran that day',
      recordsOf([sessionOn('2027-01-04')], TODAY, endedOn(YESTERDAY)),
    ],
    [
      'a day that lost its session',
      recordsOf([sessionOn('2027-01-03')], TODAY, {
        freezes: [{ ...freezeOn('2027-01-04'), appliedAt: `${TODAY}T06:00:00.000Z` }],
      }),
    ],
    ['premium bought after it', recordsOf([sessionOn('2027-01-04')], TODAY)],
  ])('is not put down to freezes for %s', (_, records) => {
    expect(newsOf(openOn(records))).toMatchObject({ unfrozen: null, outlook: 'startsAgain' });
  });
});

test.each([
  ['last month', '2027-02-28', ['2027-01-05', '2027-01-06']],
  ['before last month', '2027-03-01', []],
])('freezes spent today on days %s are news only if recent', (_, today, frozen) => {
  const records = openOn(recordsOf([sessionOn('2027-01-04')], '2027-01-04'), today);
  expect(newsOf(records, today).frozen).toEqual(frozen);
});

test('freezes are told in order, though a wrong clock gave the later one first', () => {
  const records = recordsOf([sessionOn('2027-01-03')], '2027-01-03', {
    freezes: [freezeOn(YESTERDAY)],
  });
  expect(newsOf(openOn(records)).frozen).toEqual(['2027-01-04', YESTERDAY]);
});

test.each([
  ['a first day', [], 1],
  ['the next day of a streak', runEnding(YESTERDAY, 8), 9],
  ['nothing, on a day that counts', runEnding(TODAY, 9), null],
])('a session has at stake %s', (_, sessions, streakDay) => {
  expect(streakDayAtStake(recordsOf(sessions), TODAY)).toBe(streakDay);
});
