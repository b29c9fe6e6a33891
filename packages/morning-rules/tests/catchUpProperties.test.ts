import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { sessionOn } from '../../../testing/histories';
import {
  daysFrom,
  isCompleted,
  monthOf,
  streaksNow,
  type Day,
  type Records,
  type Session,
} from '../src';
import { momentOn, PREMIUM, recordsOf, openOn, frozenDays } from './support/records';

describe('over any run of days', () => {
  const steps = fc.array(
    fc.record({
      status: fc.constantFrom<Session['status'] | null>(
        'completed',
        'running',
        'abandoned',
        null,
        null,
      ),
      opens: fc.boolean(),
      premium: fc.constantFrom(true, true, true, false),
      deletesOldest: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 10, maxLength: 60, size: 'max' },
  );

  function forEachOpening(check: (before: Records, after: Records, today: Day) => void): void {
    const property = fc.property(steps, (plan) => {
      const days = daysFrom('2026-12-20', plan.length);
      let records = recordsOf([], null);
      for (const [index, { status, opens, premium, deletesOldest }] of plan.entries()) {
        const today = days[index] as Day;
        const kept = deletesOldest ? records.sessions.slice(0, -1) : records.sessions;
        const sessions = status ? [sessionOn(today, { status }), ...kept] : kept;
        const before = { ...records, sessions, entitlement: { ...PREMIUM, premium } };
        records = opens ? openOn(before, today, '06:30') : before;
        if (opens) check(before, records, today);
      }
    });
    fc.assert(property, { seed: 20270106, numRuns: 60, endOnFailure: true });
  }

  test('no month has over two freezes, and none is on today or a counted day', () => {
    forEachOpening((_, after, today) => {
      const frozen = frozenDays(after);
      const counted = after.sessions.filter(isCompleted).map(({ localDate }) => localDate);
      expect(new Set(frozen).size).toBe(frozen.length);
      expect(frozen.filter((day) => day >= today || counted.includes(day))).toEqual([]);
      for (const month of new Set(frozen.map(monthOf))) {
        expect(frozen.filter((day) => day.startsWith(month)).length).toBeLessThanOrEqual(2);
      }
    });
  });

  test('opening twice changes nothing, so nothing is written', () => {
    forEachOpening((_, after, today) => {
      const again = openOn(after, today, '06:30');
      for (const part of Object.keys(after)) expect(again[part]).toBe(after[part]);
    });
  });

  test('the best streak never falls, nor lags the current one', () => {
    forEachOpening((before, after, today) => {
      const { current } = streaksNow(after, momentOn(today));
      expect(after.settings.bestStreak ?? 0).toBeGreaterThanOrEqual(
        Math.max(before.settings.bestStreak ?? 0, current),
      );
    });
  });

  test('no award is given twice', () => {
    forEachOpening((_, { awards }) => {
      expect(new Set(awards.map(({ hours }) => hours)).size).toBe(awards.length);
    });
  });
});
