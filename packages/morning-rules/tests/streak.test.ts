import { describe, expect, test } from '@jest/globals';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import { barFill, lastSevenDays, streaksNow, weekProgress, type Session } from '../src';
import { freezeOn, momentOn, recordsOf } from './support/records';

const YESTERDAY = '2027-01-05';
const MONDAY = '2027-01-04';

describe('the streak', () => {
  test.each([
    ['is zero without sessions', [], 0, 0],
    ['ends today', runEnding(TODAY, 5), 5, 5],
    ['ends yesterday while today is open', runEnding(YESTERDAY, 5), 5, 5],
    ['breaks on a missed day', runEnding(MONDAY, 3), 0, 3],
    ['starts again after a break', [...runEnding(MONDAY, 3), sessionOn(TODAY)], 1, 3],
    [
      'counts a day once',
      [sessionOn(TODAY), sessionOn(TODAY, { startedAt: `${TODAY}T09:00:00.000Z` })],
      1,
      1,
    ],
    [
      'is unchanged by ending early today',
      [sessionOn(YESTERDAY), sessionOn(TODAY, { status: 'abandoned' })],
      1,
      1,
    ],
    [
      'is not kept by ending early yesterday',
      [sessionOn(MONDAY), sessionOn(YESTERDAY, { status: 'abandoned' })],
      0,
      1,
    ],
    [
      'waits for a session running since yesterday',
      [sessionOn(MONDAY), sessionOn(YESTERDAY, { status: 'running' })],
      1,
      1,
    ],
    [
      'counts a morning that has begun where it is already tomorrow',
      [sessionOn(TODAY), sessionOn('2027-01-07', { startedAt: `${TODAY}T11:00:00.000Z` })],
      2,
      2,
    ],
    [
      'leaves out a date that no zone has reached',
      [sessionOn(TODAY), sessionOn('2027-01-09', { startedAt: `${TODAY}T11:00:00.000Z` })],
      1,
      1,
    ],
    [
      'counts a day that also has a session running',
      [
        sessionOn(TODAY),
        sessionOn(TODAY, { status: 'running', startedAt: `${TODAY}T05:00:00.000Z` }),
      ],
      1,
      1,
    ],
    ['leaves out days to come', runEnding('2027-01-09', 4), 1, 1],
  ])('%s', (_, sessions, current, longest) => {
    expect(streaksNow(recordsOf(sessions), momentOn())).toMatchObject({ current, longest });
  });

  test('is bridged by a frozen day, which adds nothing', () => {
    const records = recordsOf([sessionOn(TODAY), sessionOn(MONDAY)], null, {
      freezes: [freezeOn(YESTERDAY)],
    });
    expect(streaksNow(records, momentOn()).current).toBe(2);
  });

  test.each([
    ['a change of the clocks', '2027-03-29', 3],
    ['a leap day', '2028-03-01', 3],
    ['a whole year', '2026-12-31', 365],
  ])('runs through %s', (_, last, days) => {
    expect(streaksNow(recordsOf(runEnding(last, days)), momentOn(last))).toEqual({
      current: days,
      longest: days,
    });
  });
});

describe('the weekly goal', () => {
  const weekOf = (sessions: Session[], goal: number, today: string) =>
    weekProgress(recordsOf(sessions), goal, momentOn(today));

  test('is met on Sunday and starts again on Monday', () => {
    const weekend = runEnding('2027-01-10', 3);
    expect(weekOf(weekend, 3, '2027-01-10')).toEqual({ days: 3, goal: 3, isMet: true });
    expect(weekOf(weekend, 3, '2027-01-11')).toEqual({ days: 0, goal: 3, isMet: false });
  });

  test('is not capped', () => {
    expect(weekOf(runEnding('2027-01-09', 10), 5, '2027-01-09')).toEqual({
      days: 6,
      goal: 5,
      isMet: true,
    });
  });

  test('counts only days with a completed session, each once', () => {
    const sessions = [
      sessionOn(MONDAY),
      sessionOn(MONDAY),
      sessionOn(YESTERDAY, { status: 'abandoned' }),
      sessionOn(TODAY, { status: 'running' }),
      sessionOn('2027-01-07'),
    ];
    expect(weekOf(sessions, 2, TODAY)).toEqual({ days: 1, goal: 2, isMet: false });
  });
});

describe('the seven-day chart', () => {
  test('covers today and the six days before', () => {
    const chart = lastSevenDays(
      recordsOf([sessionOn('2026-12-30'), sessionOn('2027-01-07')]),
      momentOn(),
    );
    expect([chart[0]?.day, chart[6]?.day]).toEqual(['2026-12-31', TODAY]);
    expect(chart.map(({ minutes }) => minutes)).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  test('sums completed minutes and caps the bar at 90', () => {
    const sessions = [
      sessionOn(MONDAY, { plannedMinutes: 45 }),
      sessionOn(YESTERDAY, { status: 'abandoned' }),
      sessionOn(TODAY),
      sessionOn(TODAY),
    ];
    const days = lastSevenDays(recordsOf(sessions), momentOn()).slice(-3);
    expect(days.map(({ minutes }) => [minutes, barFill(minutes)])).toEqual([
      [45, 0.5],
      [0, 0],
      [120, 1],
    ]);
  });

  test.each([
    ['leaves out an early end in its first minute', '06:00:59', {}, 'empty'],
    ['marks one after a minute', '06:01:00', {}, 'partial'],
    ['marks one in its first minute that has a log', '06:00:10', { note: 'Door' }, 'partial'],
  ])('%s', (_, end, log, state) => {
    const session = sessionOn(TODAY, { status: 'abandoned', endedAt: `${TODAY}T${end}Z`, ...log });
    expect(lastSevenDays(recordsOf([session]), momentOn())[6]).toMatchObject({ state, minutes: 0 });
  });

  test('marks a freeze only on a past day with no completed session', () => {
    const sessions = [sessionOn(MONDAY), sessionOn(YESTERDAY, { status: 'abandoned' })];
    const freezes = [MONDAY, YESTERDAY, TODAY].map(freezeOn);
    const days = lastSevenDays(recordsOf(sessions, null, { freezes }), momentOn()).slice(-3);
    expect(days.map(({ state }) => state)).toEqual(['complete', 'frozen', 'empty']);
  });
});
