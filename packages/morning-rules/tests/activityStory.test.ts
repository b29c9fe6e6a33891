import { describe, expect, test } from '@jest/globals';
import { runEnding, sessionOn, TODAY } from '../../../testing/histories';
import { chance, pick, seededRandom } from '../../../testing/random';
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

  /** A letter a session, a week apart. A capital ended early. */
  function moodsOf(withIt: string, withoutIt: string, others: Session[] = []) {
    const sessions = [...withIt, ...withoutIt].map((letter, index) =>
      sessionOn(shiftDay(TODAY, -7 * index), {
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

  const letters = (counts: number[]) =>
    [...'cfe'].map((each, at) => each.repeat(counts[at])).join('');

  // Counts of calm, focused and energized.
  test.each([
    ['the widest rise, not the commonest mood', [50, 20, 30], [90, 5, 5], 'energized'],
    ['the first of two equal rises', [10, 20, 20], [40, 5, 5], 'focused'],
    ['a rise before a wider fall', [10, 50, 40], [50, 30, 20], 'focused'],
    ['a fall where no rise is clear', [25, 25, 0], [21, 20, 9], 'energized'],
    ['one that is just 10 points above', [300, 100, 100], [250, 125, 125], 'calm'],
    ['none at 9.8 points, however sure', [299, 100, 101], [250, 125, 125], undefined],
    ['one at 2.26 standard errors', [26, 2, 2], [4, 2, 2], 'calm'],
    ['none at 2.24 standard errors', [27, 2, 2], [8, 3, 3], undefined],
    ['one with five a side', [0, 0, 5], [5, 0, 0], 'energized'],
    ['none with too few of its own', [0, 0, 4], [9, 0, 0], undefined],
    ['none with too few without it', [0, 0, 9], [4, 0, 0], undefined],
  ])('single out %s', (_, withIt, withoutIt, mood) => {
    expect(moodsOf(letters(withIt), letters(withoutIt)).standout?.id).toBe(mood);
  });
});

describe('over 1,000 seeded users', () => {
  /** Walks come on two mornings in five, and add `lift` to the odds of feeling energized. */
  function shareTold(mornings: number, lift: number, isTold: (mood?: string) => boolean) {
    const random = seededRandom(20_270_110 + mornings);
    const days = runEnding(TODAY, mornings);
    const users = Array.from({ length: 1000 }, () =>
      days.map((session): Session => {
        const hasWalked = chance(random, 0.4);
        const isEnergized = chance(random, 1 / 3 + (hasWalked ? lift : 0));
        const mood = isEnergized ? 'energized' : pick(random, ['calm', 'focused'] as const);
        return { ...session, mood, activities: hasWalked ? ['walked'] : [] };
      }),
    );
    const moods = users.map((log) => activityMoods(log, 'walked', momentOn()).standout?.id);
    return moods.filter(isTold).length / users.length;
  }

  test.each([14, 30, 120])('%i random moods name one for at most 10%%', (mornings) => {
    expect(shareTold(mornings, 0, Boolean)).toBeLessThanOrEqual(0.1);
  });

  test('a true 30 points in 120 mornings are found for at least 80%', () => {
    expect(shareTold(120, 0.3, (mood) => mood === 'energized')).toBeGreaterThanOrEqual(0.8);
  });
});
