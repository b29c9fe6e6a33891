import { expect, test } from '@jest/globals';
import { sessionOn, TODAY } from '../../../testing/histories';
import {
  ACTIVITIES,
  byNewest,
  isSameLog,
  lastTimeBefore,
  listedSessions,
  monthSections,
  toggleActivity,
  withLog,
} from '../src';

test("ticking keeps the catalog's order, and ticking again removes", () => {
  expect(toggleActivity(['walked'], 'stretched')).toEqual(['stretched', 'walked']);
  expect(toggleActivity(['walked'], 'walked')).toEqual([]);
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

const first = sessionOn('2027-01-04', { activities: ['read'] });
const rested = sessionOn('2027-01-05');
const abandoned = sessionOn('2027-01-05', {
  status: 'abandoned',
  startedAt: '2027-01-05T09:00:00.000Z',
  activities: ['walked'],
});
const history = [rested, sessionOn(TODAY, { status: 'running' }), first, abandoned].sort(byNewest);

test('History lists finished sessions newest first, or those with one activity', () => {
  expect(listedSessions(history)).toEqual([abandoned, rested, first]);
  expect(listedSessions(history, 'walked')).toEqual([abandoned]);
});

test('last time is the latest earlier session with any activity, or with the one named', () => {
  expect(lastTimeBefore(history, abandoned)).toBe(first);
  expect(lastTimeBefore(history, first)).toBeUndefined();
  expect(lastTimeBefore(history, sessionOn(TODAY), 'read')).toBe(first);
  expect(lastTimeBefore(history, abandoned, 'walked')).toBeUndefined();
});

test("History's months part at a month's edge, and leave out those with nothing to list", () => {
  const [january, december] = [sessionOn('2027-01-01'), sessionOn('2026-12-31')];
  const sessions = [first, january, december];
  expect(monthSections(sessions, null)).toEqual([
    { month: '2027-01', data: [first, january] },
    { month: '2026-12', data: [december] },
  ]);
  expect(monthSections(sessions, 'read')).toEqual([{ month: '2027-01', data: [first] }]);
});

test('a save is always later than the one before, even with the clock set back', () => {
  expect(withLog(first, first, 0).updatedAt > first.updatedAt).toBe(true);
});
