import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { sessionOn } from '../../../testing/histories';
import { freezesLeft, monthOf, shiftDay, streaksNow, withSession, type Records } from '../src';
import { momentOn, openOn, PREMIUM, recordsOf } from './support/records';

const FIRST_DAY = '2026-12-10';

type Step = 'completed' | 'abandoned' | 'opened' | 'away';

const steps = fc.array(
  fc.constantFrom<Step>(
    'completed',
    'completed',
    'completed',
    'abandoned',
    'opened',
    'away',
    'away',
  ),
  { minLength: 1, maxLength: 45, size: 'max' },
);

/** What the user sees on each day that the app is opened. */
function live(records: Records, days: Step[], wrong?: { before: number; error: number }) {
  return days.flatMap((step, index) => {
    const today = shiftDay(FIRST_DAY, index);
    if (index === wrong?.before) records = openOn(records, shiftDay(today, wrong.error));
    if (step === 'away') return [];
    records = openOn(records, today);
    if (step !== 'opened') {
      const sessions = withSession(records.sessions, sessionOn(today, { status: step }));
      records = openOn({ ...records, sessions }, today);
    }
    return {
      today,
      streak: streaksNow(records, momentOn(today)).current,
      best: records.settings.bestStreak,
      left: freezesLeft(records, monthOf(today), today),
    };
  });
}

test('opening once on any wrong date changes no streak, best or freezes left, then or later', () => {
  const property = fc.property(
    steps,
    steps,
    fc.oneof(fc.integer({ min: -10, max: 10 }), fc.integer({ min: -800, max: 800 })),
    fc.constantFrom(PREMIUM, PREMIUM, null),
    (before, after, error, entitlement) => {
      const fresh = recordsOf([], null, { entitlement });
      const days = [...before, ...after];
      expect(live(fresh, days, { before: before.length, error })).toEqual(live(fresh, days));
    },
  );
  fc.assert(property, { seed: 20270107, numRuns: 300 });
});
