/** The rules against slow, plain references that share no calendar code with them. */

import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { DAY, sessionOn } from '../../../testing/histories';
import {
  ACTIVITIES,
  listedSessions,
  monthFigures,
  monthOf,
  streaksNow,
  weekProgress,
  type Session,
} from '../src';
import { freezeOn, momentOn, recordsOf } from './support/records';

const RUNS = { seed: 20270106, numRuns: 200 };
const MONDAY = Date.UTC(2026, 11, 21);
const dayAt = (offset: number) => new Date(MONDAY + offset * DAY).toISOString().slice(0, 10);

const offsets = fc.integer({ min: 0, max: 24 });
const histories = fc.array(
  fc
    .record({
      offset: offsets,
      status: fc.constantFrom<Session['status']>('completed', 'completed', 'abandoned'),
      activities: fc.subarray(ACTIVITIES.map(({ id }) => id)),
    })
    .map(({ offset, ...fields }) => sessionOn(dayAt(offset), fields)),
  { maxLength: 70, size: 'max' },
);

function counts(sessions: Session[], offset: number): boolean {
  return sessions.some(
    ({ localDate, status }) => localDate === dayAt(offset) && status === 'completed',
  );
}

test('streaks agree with counting back day by day', () => {
  const property = fc.property(
    histories,
    fc.uniqueArray(offsets, { maxLength: 4 }),
    offsets,
    (sessions, frozen, today) => {
      const runTo = (day: number): number => {
        if (counts(sessions, day)) return 1 + runTo(day - 1);
        return frozen.includes(day) ? runTo(day - 1) : 0;
      };
      const records = recordsOf(sessions, null, { freezes: frozen.map(dayAt).map(freezeOn) });
      const runs = Array.from({ length: today + 1 }, (_, day) => runTo(day));
      expect(streaksNow(records, momentOn(dayAt(today)))).toEqual({
        current: runTo(counts(sessions, today) ? today : today - 1),
        longest: Math.max(...runs),
      });
    },
  );
  fc.assert(property, RUNS);
});

test('the week agrees with counting from Monday', () => {
  const property = fc.property(
    histories,
    offsets,
    fc.integer({ min: 1, max: 7 }),
    (sessions, today, goal) => {
      let days = 0;
      for (let day = today - (today % 7); day <= today; day += 1)
        if (counts(sessions, day)) days += 1;
      expect(weekProgress(recordsOf(sessions), goal, momentOn(dayAt(today)))).toEqual({
        days,
        goal,
        isMet: days >= goal,
      });
    },
  );
  fc.assert(property, RUNS);
});

test("a month's activity counts agree with what History lists up to today", () => {
  const property = fc.property(histories, offsets, (sessions, today) => {
    const month = monthOf(dayAt(today));
    const { activities } = monthFigures(recordsOf(sessions), month, momentOn(dayAt(today)));
    expect(activities).toHaveLength(ACTIVITIES.length);
    for (const { item, count } of activities) {
      expect(
        listedSessions(sessions, item.id).filter(
          ({ localDate }) => monthOf(localDate) === month && localDate <= dayAt(today),
        ),
      ).toHaveLength(count);
    }
  });
  fc.assert(property, RUNS);
});
