import { describe, expect, test } from '@jest/globals';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import { sevenDayChart, streaksOf, weekProgress, type StreakFreeze } from '../src';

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
    ['leaves out days to come', runEnding('2027-01-09', 4), 1, 1],
  ])('%s', (_, sessions, current, longest) => {
    expect(streaksOf(sessions, [], TODAY)).toEqual({ current, longest });
  });

  test('is bridged by a frozen day, which adds nothing', () => {
    const freeze: StreakFreeze = {
      id: 'a',
      coveredDate: YESTERDAY,
      monthKey: '2027-01',
      appliedAt: `${TODAY}T05:00:00.000Z`,
    };
    expect(streaksOf([sessionOn(TODAY), sessionOn(MONDAY)], [freeze], TODAY).current).toBe(2);
  });

  test.each([
    ['a change of the clocks', '2027-03-29', 3],
    ['a leap day', '2028-03-01', 3],
    ['a whole year', '2026-12-31', 365],
  ])('runs through %s', (_, last, days) => {
    expect(streaksOf(runEnding(last, days), [], last)).toEqual({ current: days, longest: days });
  });
});

describe('the weekly goal', () => {
  test('is met on Sunday and starts again on Monday', () => {
    const weekend = runEnding('2027-01-10', 3);
    expect(weekProgress(weekend, 3, '2027-01-10')).toEqual({ days: 3, goal: 3, isMet: true });
    expect(weekProgress(weekend, 3, '2027-01-11')).toEqual({ days: 0, goal: 3, isMet: false });
  });

  test('is not capped', () => {
    expect(weekProgress(runEnding('2027-01-09', 10), 5, '2027-01-09')).toEqual({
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
    expect(weekProgress(sessions, 2, TODAY)).toEqual({ days: 1, goal: 2, isMet: false });
  });
});

describe('the seven-day chart', () => {
  test('covers today and the six days before', () => {
    const chart = sevenDayChart([sessionOn('2026-12-30'), sessionOn('2027-01-07')], TODAY);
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
    expect(sevenDayChart(sessions, TODAY).slice(-3)).toEqual([
      { day: MONDAY, minutes: 45, fill: 0.5 },
      { day: YESTERDAY, minutes: 0, fill: 0 },
      { day: TODAY, minutes: 120, fill: 1 },
    ]);
  });
});
