import { describe, expect, test } from '@jest/globals';
import { sessionAt, sessionOn, TODAY } from '../../../testing/histories';
import {
  activitiesLastTime,
  byNewest,
  indexOfMonth,
  lastTimeBefore,
  listedSessions,
  monthSections,
  neighboursOf,
  sessionToOpen,
} from '../src';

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

test('a later date comes first, even if travel began it earlier', () => {
  const east = sessionOn('2027-01-05', { startedAt: '2027-01-04T17:00:00.000Z' });
  const west = sessionOn('2027-01-04', { startedAt: '2027-01-04T19:00:00.000Z' });
  expect([west, east].sort(byNewest)).toEqual([east, west]);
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

test.each([
  ['the newest with none named', undefined, '2026-12'],
  ['the month named', '2026-07', '2026-07'],
  ['the nearest earlier one', '2026-11', '2026-07'],
  ['the oldest, with none earlier', '2025-09', '2025-10'],
])("History's place is %s", (_, wanted, month) => {
  const days = ['2026-12-01', '2026-07-01', '2025-10-01'];
  const sections = monthSections(
    days.map((day) => sessionOn(day)),
    null,
  );
  expect(sections[indexOfMonth(sections, wanted)].month).toBe(month);
});

describe('a day with several sessions', () => {
  const DAY = '2027-01-05';
  const falseStart = sessionAt(DAY, '05:00', { status: 'abandoned', activities: ['breathed'] });
  const morning = sessionAt(DAY, '06:00', { activities: ['stretched'] });
  const noon = sessionAt(DAY, '12:00', { activities: ['stretched', 'walked'] });
  const night = sessionAt(DAY, '21:00', {
    status: 'abandoned',
    activities: ['walked', 'breathed'],
  });
  const ofDay = [night, noon, morning, falseStart];
  const all = [sessionOn(TODAY, { status: 'running' }), ...ofDay, first];

  test.each([
    ['its first completed one', null, morning],
    ['the first completed one with the activity', 'walked', noon],
    ['the latest with the activity, if none of those was completed', 'breathed', night],
    ['its first completed one, if none has the activity', 'read', morning],
  ])('opens %s', (_, activity, session) => {
    expect(sessionToOpen(ofDay, activity)).toBe(session);
  });

  test('links each to the others, in the order they began, under any activity', () => {
    expect(neighboursOf(all, noon, 'walked').sameDay).toEqual([falseStart, morning, night]);
  });

  test.each([
    ["in History's order", morning, null, falseStart, noon],
    ['past those without the activity', night, 'breathed', falseStart, undefined],
    ['from one that lacks the activity', noon, 'breathed', falseStart, night],
    ['never to a running one', night, null, noon, undefined],
    ['no further back than the first', first, null, undefined, falseStart],
  ])('is leafed through %s', (_, session, activity, earlier, later) => {
    expect(neighboursOf(all, session, activity)).toMatchObject({ earlier, later });
  });

  test('offers no step from a session that has been deleted', () => {
    expect(neighboursOf(all, sessionAt(DAY, '15:00'), null)).toEqual({ sameDay: [] });
  });

  test('is offered whole as last time, up to the session being logged', () => {
    expect(activitiesLastTime(all, sessionOn(TODAY))).toEqual(['stretched', 'walked', 'breathed']);
    expect(activitiesLastTime(all, noon)).toEqual(['stretched', 'breathed']);
    expect(activitiesLastTime(all, first)).toEqual([]);
  });
});
