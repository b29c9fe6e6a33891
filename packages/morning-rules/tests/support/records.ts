/** Made-up records, and opening the app on them. */

import { TODAY } from '../../../../testing/histories';
import {
  byNewest,
  catchUp,
  DEFAULT_SETTINGS,
  firstDayLapsed,
  monthOf,
  streakNews,
  streaksNow,
  type CachedEntitlement,
  type Day,
  type Moment,
  type ReadFault,
  type Records,
  type Session,
  type StreakFreeze,
} from '../../src';

export const PREMIUM: CachedEntitlement = {
  premium: true,
  plan: 'lifetime',
  expiresAt: null,
  inTrial: false,
  checkedAt: '2026-01-01T06:00:00.000Z',
};

export function recordsOf(
  sessions: Session[],
  lastStreakCheckDate: Day | null = null,
  fields: Partial<Records> = {},
): Records {
  return {
    sessions: [...sessions].sort(byNewest),
    checkIns: [],
    editDrafts: [],
    freezes: [],
    awards: [],
    settings: { lastStreakCheckDate },
    entitlement: PREMIUM,
    ...fields,
  };
}

export function freezeOn(day: Day): StreakFreeze {
  return { id: day, coveredDate: day, monthKey: monthOf(day), appliedAt: `${day}T23:00:00.000Z` };
}

export function momentOn(today = TODAY, time = '12:00'): Moment {
  return { today, utcOffsetMinutes: 0, now: Date.parse(`${today}T${time}:00Z`) };
}

export function openOn(records: Records, today = TODAY, time = '12:00', faults: ReadFault[] = []) {
  return catchUp(records, momentOn(today, time), { faults, isPlanUnconfirmed: false });
}

export const frozenDays = ({ freezes }: Pick<Records, 'freezes'>) =>
  freezes.map(({ coveredDate }) => coveredDate);
export const streakIn = (records: Records) => streaksNow(records, momentOn()).current;

export function newsOf(records: Records, today = TODAY) {
  const moment = momentOn(today);
  const lapsedFrom = firstDayLapsed(records.entitlement, moment);
  return streakNews({ ...DEFAULT_SETTINGS, ...records.settings, ...records, lapsedFrom }, moment);
}
