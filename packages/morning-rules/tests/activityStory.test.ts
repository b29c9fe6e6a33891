import { describe, expect, test } from '@jest/globals';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import { activityCounts, activityMoods, shiftDay, type Session } from '../src';
import { momentOn, recordsOf } from './support/records';

describe("an activity's counts", () => {
  const read = { activities: ['read' as const] };
  const { sessions } = recordsOf([
    ...runEnding('2027-01-02', 6, read),
    sessionOn('2027-01-02', { ...read, status: 'abandoned' }),
    sessionOn('2027-01-20', read),
  ]);
  const countsIn = (month: string) => activityCounts(sessions, 'read', month, momentOn());

  test("part at a month's edge, with early ends and without days to come", () => {
    expect(countsIn('2027-01')).toEqual({ count: 3, before: { month: '2026-12', count: 4 } });
  });

  test('name no month from before the first session', () => {
    expect(countsIn('2026-12')).toEqual({ count: 4, before: null });
  });
});

describe("an activity's moods", () => {
  const MOOD_LETTERS = { c: 'calm', f: 'focused', e: 'energized', '-': null };

  /** A letter a session, each in a month of its own. A capital ended early. */
  function moodsOf(withIt: string, withoutIt: string, others: Session[] = []) {
    const sessions = [...withIt, ...withoutIt].map((letter, index) =>
      sessionOn(shiftDay(TODAY, -31 * index), {
        mood: MOOD_LETTERS[letter.toLowerCase()],
        status: /[A-Z]/.test(letter) ? 'abandoned' : 'completed',
        activities: index < withIt.length ? ['read', 'walked'] : [],
      }),
    );
    return activityMoods([...others, ...sessions], 'walked', momentOn());
  }

  test('are shares of all sessions with a mood, early ends included on both sides', () => {
    expect(moodsOf('eeeeEcf-', 'eeccCffFF-')).toMatchObject({
      withIt: { sessions: 7, percents: { calm: 14, focused: 14, energized: 71 } },
      withoutIt: { sessions: 9, percents: { calm: 33, focused: 44, energized: 22 } },
    });
  });

  test('show from five sessions a side, and until then say how many more are needed', () => {
    expect(moodsOf('cccc--', 'cc')).toMatchObject({
      withIt: { moreNeeded: 1, percents: null },
      withoutIt: { moreNeeded: 3, percents: null },
    });
    expect(moodsOf('cccce', '').withIt).toMatchObject({ moreNeeded: 0, percents: { calm: 80 } });
  });

  test('leave out a session whose day has not come', () => {
    const ahead = sessionOn('2027-01-20', { mood: 'calm', activities: ['walked'] });
    expect(moodsOf('cccc', '', [ahead]).withIt.sessions).toBe(4);
  });

  test.each([
    ['the mood furthest above, not the commonest', 'cccee', 'ccccf', 'energized'],
    ['the first of a tie', 'ffeec', 'ccccc', 'focused'],
    ['one that is just 10 points above', 'ccccccffff', 'cccccfffff', 'calm'],
    ['none at 9 points', 'ccccccfffff', 'ccccccfffffff', undefined],
    ['none with too few of its own', 'eeee', 'ccccc', undefined],
    ['none with too few without it', 'eeeee', 'cccc-', undefined],
  ])('single out %s', (_, withIt, withoutIt, mood) => {
    expect(moodsOf(withIt, withoutIt).standout?.id).toBe(mood);
  });
});
