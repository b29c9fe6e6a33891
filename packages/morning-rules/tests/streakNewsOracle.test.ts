/** Each thing that the line under the streak says, against a count that shares no code with it. */

import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { DAY } from '../../../testing/histories';
import { afterBuying, entitlementAt, type Day, type Records } from '../src';
import { anyStep, liveDay } from './support/days';
import { momentOn, newsOf, recordsOf } from './support/records';

const plus = (day: Day, days: number) =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

/** `bestSeen` is the longest run that any earlier look at the records found. */
function truthOf({ sessions, freezes, entitlement }: Records, today: Day, bestSeen: number) {
  const counted = new Set(
    sessions.filter(({ status }) => status === 'completed').map(({ localDate }) => localDate),
  );
  const frozen = freezes
    .map(({ coveredDate }) => coveredDate)
    .filter((day) => day < today && !counted.has(day));
  const runTo = (day: Day): number => {
    if (counted.has(day)) return 1 + runTo(plus(day, -1));
    return frozen.includes(day) ? runTo(plus(day, -1)) : 0;
  };
  const streak = runTo(counted.has(today) ? today : plus(today, -1));
  const best = Math.max(bestSeen, ...[...counted].filter((day) => day <= today).map(runTo));

  const day = [-1, -2, -3, -4, -5, -6]
    .map((back) => plus(today, back))
    .find((each) => counted.has(each) || (runTo(each) === 0 && runTo(plus(each, -1)) > 0));
  let unfrozen = null;
  if (day && !counted.has(day)) {
    const used = frozen.filter((each) => each < day && each.slice(0, 7) === day.slice(0, 7));
    const hadEnded = entitlement?.premium === false && entitlement.expiresAt! <= `${day}T00:00`;
    if (hadEnded) unfrozen = { day, reason: 'premiumEnded' };
    else if (used.length >= 2) unfrozen = { day, reason: 'noFreezeLeft' };
  }

  let outlook = null;
  if (streak === 0) outlook = best > 0 ? 'startsAgain' : null;
  else if (!counted.has(today)) outlook = 'canGrow';
  else if (streak >= 3 && streak === best) outlook = 'longest';
  return { streak, best, frozen, unfrozen, outlook };
}

const rarely = fc.integer({ min: 0, max: 11 }).map((draw) => draw === 5);
const lives = fc.array(
  fc.record({
    step: anyStep,
    buys: rarely,
    deletes: fc.tuple(rarely, fc.nat(5)),
    wrongBy: fc.tuple(rarely, fc.constantFrom(-400, -9, -3, 3, 9, 400)),
    awayFor: fc.tuple(rarely, fc.constantFrom(3, 9, 40)),
  }),
  { minLength: 30, maxLength: 60, size: 'max' },
);

test('every sentence is true, through lapses, purchases, deletions and wrong clocks', () => {
  const told = new Set<unknown>();
  const property = fc.property(lives, (life) => {
    let records = recordsOf([], null, { entitlement: null });
    let today = '2026-12-10';
    let best = 0;
    function check(shown: Records, day: Day) {
      const { frozen, ...truth } = truthOf(shown, day, best);
      const news = newsOf(shown, day);
      best = truth.best;
      expect({ ...news, best: shown.settings.bestStreak ?? 0 }).toMatchObject(truth);
      expect(frozen).toEqual(expect.arrayContaining(news.frozen));
      expect(news.frozen.includes(plus(day, -1))).toBe(frozen.includes(plus(day, -1)));
      told
        .add(news.outlook)
        .add(news.unfrozen?.reason)
        .add(news.frozen.length > 0 && 'frozen');
    }

    let bought = null;
    for (const { step, buys, deletes, wrongBy, awayFor } of life) {
      today = plus(today, 1 + (awayFor[0] ? awayFor[1] : 0));
      const day = plus(today, wrongBy[0] ? wrongBy[1] : 0);
      const { now } = momentOn(day);
      if (buys && !entitlementAt(bought, now).premium) bought = afterBuying('monthly', bought, now);
      const entitlement = bought && { ...entitlementAt(bought, now), checkedAt: day };
      const sessions = records.sessions.filter((_, index) => !deletes[0] || index !== deletes[1]);
      records = liveDay({ ...records, sessions, entitlement }, day, step, check);
    }
  });
  fc.assert(property, { seed: 20270110, numRuns: 40, endOnFailure: true });
  const sentences = ['frozen', 'noFreezeLeft', 'premiumEnded', 'canGrow', 'startsAgain', 'longest'];
  expect([...told]).toEqual(expect.arrayContaining(sentences));
});
