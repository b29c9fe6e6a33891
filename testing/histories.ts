/** Made-up records for tests and benchmarks, and the storage entries that hold them. */

import {
  ACTIVITIES,
  daysFrom,
  monthOf,
  MOODS,
  SESSION_LENGTHS,
  shiftDay,
  type CachedEntitlement,
  type Day,
  type Session,
} from '@morning/rules';
import { chance, pick, seededRandom } from './random';

/** A Wednesday. */
export const TODAY = '2027-01-06';
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const AWKWARD_NOTE = ' 朝の光 🌅👩‍👩‍👧\n<b>bold</b> & "},{" \\ </script>\n\n'
  .repeat(60)
  .slice(0, 1999)
  .toWellFormed()
  .concat('終');

const NOTES = [
  'Two chapters by the window, then tea.',
  'Slow start. The walk helped.',
  'Frost on the roofs. Sat with the radio off for once, and did not miss it.',
];

export function sessionOn(day: Day, fields: Partial<Session> = {}): Session {
  const startedAt = fields.startedAt ?? `${day}T06:00:00.000Z`;
  const minutes = fields.status === 'abandoned' ? 12 : (fields.plannedMinutes ?? 60);
  const endedAt = new Date(Date.parse(startedAt) + minutes * MINUTE).toISOString();
  return {
    id: `session-${startedAt}`,
    startedAt,
    plannedMinutes: 60,
    endedAt: fields.status === 'running' ? null : endedAt,
    status: 'completed',
    localDate: day,
    soundId: 'rain',
    mood: null,
    activities: [],
    note: '',
    updatedAt: endedAt,
    ...fields,
  };
}

/** One that began at that time of day, `HH:MM` in UTC. */
export function sessionAt(day: Day, time: string, fields: Partial<Session> = {}): Session {
  return sessionOn(day, { startedAt: `${day}T${time}:00.000Z`, ...fields });
}

/** One completed session on each of `count` days, the last of them on `last`. */
export function runEnding(last: Day, count: number, fields: Partial<Session> = {}): Session[] {
  return daysFrom(shiftDay(last, 1 - count), count).map((day) => sessionOn(day, fields));
}

/** A session a day with varied lengths and logs. A share of them, `abandoned`, ended early. */
export function variedHistory(last: Day, count: number, seed: number, abandoned = 0.08): Session[] {
  const random = seededRandom(seed);
  return daysFrom(shiftDay(last, 1 - count), count).map((day) =>
    sessionOn(day, {
      plannedMinutes: pick(random, SESSION_LENGTHS),
      status: chance(random, abandoned) ? 'abandoned' : 'completed',
      mood: chance(random, 0.85) ? pick(random, MOODS).id : null,
      activities: ACTIVITIES.filter((_, index) => chance(random, 0.6 - index * 0.1)).map(
        ({ id }) => id,
      ),
      note: chance(random, 0.5) ? pick(random, NOTES) : '',
    }),
  );
}

export interface Seed {
  sessions?: readonly Session[];
  /** `true` is a lifetime purchase, checked on the first of January. */
  premium?: boolean | Partial<CachedEntitlement>;
  /** Anything else, by its key without the prefix. */
  [key: string]: unknown;
}

export function storageEntries({
  sessions = [],
  premium,
  ...others
}: Seed): Record<string, string> {
  const values: Record<string, unknown> = { ...others };
  for (const session of sessions) {
    ((values[`sessions:${monthOf(session.localDate)}`] ??= []) as Session[]).push(session);
  }
  if (premium) {
    values.entitlement = values.purchases = {
      premium: true,
      plan: 'lifetime',
      expiresAt: null,
      inTrial: false,
      checkedAt: '2027-01-01T06:00:00.000Z',
      ...(premium === true ? {} : premium),
    };
  }
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [`morning:${key}`, JSON.stringify(value)]),
  );
}
