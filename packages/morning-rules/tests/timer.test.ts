import { describe, expect, test } from '@jest/globals';
import { DAY, MINUTE, sessionOn, TODAY } from '../../../testing/histories';
import {
  dayNumber,
  endSession,
  hasBegun,
  isChimeTimely,
  minutesSpent,
  newSession,
  remainingMs,
  SESSION_LENGTHS,
} from '../src';
import { momentOn } from './support/records';

const running = sessionOn(TODAY, { status: 'running' });
const start = Date.parse(running.startedAt);
const zero = start + 60 * MINUTE;

describe('a new session', () => {
  test.each([...SESSION_LENGTHS])(
    'of %i minutes has all its time left and nothing logged',
    (plannedMinutes) => {
      const session = newSession(
        { id: 'a', plannedMinutes, soundId: null },
        { now: start, today: TODAY },
      );
      expect(session).toMatchObject({
        status: 'running',
        endedAt: null,
        mood: null,
        activities: [],
        note: '',
      });
      expect(remainingMs(session, start)).toBe(plannedMinutes * MINUTE);
    },
  );

  test.each([
    ['past midnight', '2027-01-06T23:40:00-08:00', '2027-01-07T00:40:00-08:00'],
    ['through a change of the clocks', '2026-11-01T01:30:00-04:00', '2026-11-01T01:30:00-05:00'],
  ])('that runs %s lasts its length and keeps its start date', (_, from, to) => {
    const today = from.slice(0, 10);
    const session = newSession(
      { id: 'a', plannedMinutes: 60, soundId: 'rain' },
      { now: Date.parse(from), today },
    );
    expect(endSession(session, Date.parse(to))).toMatchObject({
      status: 'completed',
      localDate: today,
      endedAt: new Date(to).toISOString(),
    });
  });
});

describe('the time left', () => {
  test.each([
    ['follows the wall clock', 20, 40],
    ['never goes below zero', 61, 0],
    ['never exceeds the length when the clock is set back', -30, 60],
  ])('%s', (_, passed, left) => {
    expect(remainingMs(running, start + passed * MINUTE)).toBe(left * MINUTE);
  });
});

describe('ending a session', () => {
  test('a moment before zero abandons it, with its whole minutes', () => {
    const ended = endSession(running, zero - 1);
    expect(ended.status).toBe('abandoned');
    expect(minutesSpent(ended)).toBe(59);
  });

  test.each([0, 1, 600 * MINUTE])('%i ms after zero completes it at its planned end', (late) => {
    expect(endSession(running, zero + late)).toMatchObject({
      status: 'completed',
      endedAt: '2027-01-06T07:00:00.000Z',
    });
  });

  test('with the clock set back never ends it before its start', () => {
    expect(endSession(running, start - MINUTE)).toMatchObject({
      status: 'abandoned',
      endedAt: running.startedAt,
    });
  });
});

test.each([
  [-1, false],
  [0, true],
  [2000, true],
  [2001, false],
  [4 * MINUTE, false],
])('the chime is timely %i ms after zero: %s', (late, isTimely) => {
  expect(isChimeTimely(running, zero + late)).toBe(isTimely);
});

test.each([
  ['today, though the clock is now before its start', TODAY, '13:00', true],
  ['two days on, in the furthest zone', '2027-01-08', '12:00', true],
  ['three days on, where no zone is', '2027-01-09', '11:00', false],
  ['tomorrow, and yet to start', '2027-01-07', '12:01', false],
])('at noon, whether a session has begun if it is dated %s', (_, day, time, expected) => {
  const session = sessionOn(day, { startedAt: `${TODAY}T${time}:00.000Z` });
  expect(hasBegun(session, momentOn())).toBe(expected);
});

test.each(['1970-01-01', '1999-12-31', '2028-02-29', '2100-03-01'])(
  '%s has the number of its day',
  (day) => {
    expect(dayNumber(day)).toBe(Date.parse(day) / DAY);
  },
);
