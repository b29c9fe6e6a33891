/** A phone whose clock is wrong for a while, against a twin whose clock never is. */

import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { freezesLeft, monthOf, shiftDay, streaksNow, type Day, type Records } from '../src';
import { anyStep, liveDay, type Step } from './support/days';
import { momentOn, openOn, PREMIUM, recordsOf } from './support/records';

const FIRST_DAY = '2026-12-10';
const RUNS = { seed: 20270107, numRuns: 200, endOnFailure: true };

const steps = fc.array(anyStep, { minLength: 1, maxLength: 25, size: 'max' });
const entitlements = fc.constantFrom(PREMIUM, PREMIUM, null);

/** What Home shows, each time. Between the two runs of days comes the mishap. */
function live(
  entitlement: Records['entitlement'],
  [before, after]: Step[][],
  mishap: (records: Records, today: Day) => Records = (records) => records,
) {
  const seen: { today: Day; streak: number; left: number; best?: number }[] = [];
  let records = openOn(recordsOf([], null, { entitlement }), FIRST_DAY);
  for (const [index, step] of [...before, ...after].entries()) {
    const day = shiftDay(FIRST_DAY, index);
    if (index === before.length) records = mishap(records, day);
    records = liveDay(records, day, step, (shown, today) =>
      seen.push({
        today,
        streak: streaksNow(shown, momentOn(today)).current,
        left: freezesLeft(shown, monthOf(today), today),
        best: shown.settings.bestStreak,
      }),
    );
  }
  return seen;
}

test('opening once on any wrong date changes no streak, best or freezes left, then or later', () => {
  const errors = fc.oneof(fc.integer({ min: -10, max: 10 }), fc.integer({ min: -800, max: 800 }));
  const property = fc.property(
    entitlements,
    fc.tuple(steps, steps),
    errors,
    (plan, days, error) => {
      const mishap = (records: Records, today: Day) => openOn(records, shiftDay(today, error));
      expect(live(plan, days, mishap)).toEqual(live(plan, days));
    },
  );
  fc.assert(property, RUNS);
});

test('up to seven mornings done a year ahead change no streak or freezes left', () => {
  const counts = fc.integer({ min: 1, max: 7 });
  const property = fc.property(
    entitlements,
    fc.tuple(steps, steps),
    counts,
    (plan, days, count) => {
      function mishap(records: Records, today: Day) {
        for (let done = 0; done < count; done += 1) {
          records = liveDay(records, shiftDay(today, 365 + done), 'completed');
        }
        return records;
      }
      // Those mornings are a run of their own, which can be the best.
      const withoutBest = (seen: object[]) => seen.map((each) => ({ ...each, best: 0 }));
      expect(withoutBest(live(plan, days, mishap))).toEqual(withoutBest(live(plan, days)));
    },
  );
  fc.assert(property, RUNS);
});
