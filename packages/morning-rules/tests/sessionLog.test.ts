import { describe, expect, test } from '@jest/globals';
import { sessionOn, TODAY } from '../../../testing/histories';
import {
  ACTIVITIES,
  currentDrafts,
  isSameLog,
  offersAddActivities,
  toggleActivity,
  withLog,
} from '../src';

test("ticking keeps the catalog's order, and ticking again removes", () => {
  expect(toggleActivity(['walked'], 'stretched')).toEqual(['stretched', 'walked']);
  expect(toggleActivity(['read', 'walked'], 'walked')).toEqual(['read']);
});

test('an edit stores each activity once and changes nothing but the log', () => {
  const session = sessionOn(TODAY, { mood: 'calm' });
  const updatedAt = '2027-02-01T09:00:00.000Z';
  const edited = withLog(
    session,
    { mood: null, activities: ['walked', 'read', 'walked'], note: 'Tea' },
    Date.parse(updatedAt),
  );
  expect(edited).toEqual({
    ...session,
    mood: null,
    activities: ['read', 'walked'],
    note: 'Tea',
    updatedAt,
  });
});

test("all 32 combinations of activities are kept, in the catalog's order", () => {
  for (let bits = 0; bits < 32; bits += 1) {
    const ids = ACTIVITIES.filter((_, index) => bits & (1 << index)).map(({ id }) => id);
    const session = sessionOn(TODAY, { activities: [...ids].reverse() });
    expect(withLog(session, session, 0).activities).toEqual(ids);
  }
});

test('logs differ by mood, note or activities, but not by their order', () => {
  const log = sessionOn(TODAY, { activities: ['read', 'walked'] });
  expect(isSameLog(log, { ...log, activities: ['walked', 'read'] })).toBe(true);
  expect(isSameLog(log, { ...log, activities: ['read'] })).toBe(false);
  expect(isSameLog(log, { ...log, mood: 'calm' })).toBe(false);
  expect(isSameLog(log, { ...log, note: ' ' })).toBe(false);
});

test('a save is always later than the one before, even with the clock set back', () => {
  const session = sessionOn(TODAY);
  expect(withLog(session, session, 0).updatedAt > session.updatedAt).toBe(true);
});

test.each([
  [{}, true],
  [{ note: ' \n' }, true],
  [{ note: 'Tea' }, false],
  [{ mood: 'calm' }, false],
  [{ activities: ['read'] }, false],
])('beside a blank session, one with %j leaves Add activities on offer: %s', (log, isOffered) => {
  expect(offersAddActivities([sessionOn(TODAY), sessionOn(TODAY, log)])).toBe(isOffered);
});

describe('a draft', () => {
  const draft = sessionOn(TODAY, { note: 'Draft' });
  const LATER = `${TODAY}T09:00:00.000Z`;
  const unread = (...months: string[]) =>
    months.map((month) => ({ part: 'sessions', month, kind: 'unavailable' }) as const);

  test.each([
    ['stands over the version that it copied', [{ ...draft, note: 'Saved' }], [], true],
    [
      'stands over a later version with no log',
      [{ ...draft, note: '', updatedAt: LATER }],
      [],
      true,
    ],
    ['gives way to a later save', [{ ...draft, note: 'Saved', updatedAt: LATER }], [], false],
    ['goes with its session', [], [], false],
    ['waits while its month cannot be read', [], unread('2026-12', '2027-01'), true],
    ['does not wait for another month', [], unread('2026-12'), false],
  ])('%s', (_, sessions, faults, isKept) => {
    expect(currentDrafts([draft], sessions, faults)).toEqual(isKept ? [draft] : []);
  });
});
