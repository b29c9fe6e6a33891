import { describe, expect, test } from '@jest/globals';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import {
  insightsOf,
  monthFigures,
  type ActivityId,
  type Insight,
  type MoodId,
  type Session,
} from '../src';
import { momentOn, recordsOf } from './support/records';

const MONTH = '2027-01';
const onDate = (date: number, fields: Partial<Session> = {}) =>
  sessionOn(`${MONTH}-${String(date).padStart(2, '0')}`, fields);

describe("a month's figures", () => {
  const figures = () =>
    monthFigures(
      recordsOf([
        sessionOn('2026-12-31', { mood: 'calm', activities: ['read'] }),
        onDate(1, { plannedMinutes: 45, mood: 'calm', activities: ['read', 'walked'] }),
        onDate(1, { status: 'abandoned' }),
        onDate(2, { status: 'abandoned', mood: 'focused', activities: ['walked'] }),
        onDate(4, { plannedMinutes: 90 }),
        onDate(5),
        onDate(6, { status: 'running' }),
        onDate(20, { mood: 'calm', activities: ['read'] }),
      ]),
      MONTH,
      momentOn(TODAY),
    );

  test('total completed sessions, and rate them against the finished ones', () => {
    expect(figures()).toMatchObject({
      listed: 5,
      completed: 3,
      minutes: 195,
      completionPercent: 60,
    });
  });

  test('shade complete over partial, and days to come apart from missed ones', () => {
    expect(figures().days).toHaveLength(31);
    expect(
      figures()
        .days.slice(0, 7)
        .map(({ state }) => state),
    ).toEqual(['complete', 'partial', 'empty', 'complete', 'complete', 'empty', 'upcoming']);
  });

  test('count whatever was logged, the most frequent activity first', () => {
    expect(figures().moods.map(({ count }) => count)).toEqual([1, 1, 0]);
    expect(figures().activities.map(({ item, count }) => `${item.id} ${count}`)).toEqual([
      'walked 2',
      'read 1',
      'stretched 0',
      'meditated 0',
      'breathed 0',
    ]);
  });

  test('are zero, with no insights, without sessions', () => {
    const empty = monthFigures(recordsOf([]), MONTH, momentOn());
    expect(empty).toMatchObject({ completed: 0, minutes: 0, completionPercent: 0 });
    expect(insightsOf(empty)).toEqual([]);
  });
});

describe('insights', () => {
  const leaders = (kind: Insight['kind'], sessions: Session[]) =>
    insightsOf(monthFigures(recordsOf(sessions), MONTH, momentOn('2027-01-31'))).find(
      (each) => each.kind === kind,
    )?.leaders ?? null;

  test.each<[string, (MoodId | null)[], string[] | null]>([
    ['needs five moods', ['calm', 'calm', 'calm', 'calm', null], null],
    ['names the leader', ['calm', 'calm', 'focused', 'focused', 'focused'], ['Focused']],
    [
      'names both of a tie',
      ['calm', 'calm', 'focused', 'focused', 'energized'],
      ['Calm', 'Focused'],
    ],
    ['hides a wider tie', ['calm', 'calm', 'focused', 'focused', 'energized', 'energized'], null],
  ])('most common mood %s', (_, moods, expected) => {
    expect(
      leaders(
        'mood',
        moods.map((mood, index) => onDate(index + 1, { mood })),
      ),
    ).toEqual(expected);
  });

  test.each<[string, number[], string[] | null]>([
    ['needs five counted days, not five sessions', [4, 4, 11, 18, 25], null],
    ['needs a leader with two', [4, 5, 6, 7, 8], null],
    ['names the leader', [4, 5, 6, 10, 17], ['Sunday']],
    ['names both of a tie', [4, 5, 6, 11, 12], ['Monday', 'Tuesday']],
    ['hides a wider tie', [4, 5, 6, 11, 12, 13], null],
  ])('best day of week %s', (_, dates, expected) => {
    expect(
      leaders(
        'weekday',
        dates.map((date) => onDate(date)),
      ),
    ).toEqual(expected);
  });

  test.each<[string, ActivityId[], number, string[] | null]>([
    ['needs five sessions with activities', ['read', 'walked'], 4, null],
    ['names the leader', ['read'], 5, ['Read']],
    ['names both of a tie', ['read', 'walked'], 5, ['Read', 'Walked']],
    ['hides a wider tie', ['read', 'walked', 'breathed'], 5, null],
  ])('top activity %s', (_, activities, count, expected) => {
    expect(
      leaders('activity', [onDate(1), ...runEnding('2027-01-10', count, { activities })]),
    ).toEqual(expected);
  });
});
