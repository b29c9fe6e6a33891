/** When the check for missed days runs, and over which days. */

import { earlierOf, laterOf, monthOf, shiftDay, wallClockAt } from './days';
import { coverMissedDays, FREEZES_PER_MONTH } from './freezes';
import type { Day, Entitlement, Moment, ReadFault, Records } from './records.types';
import { isRunning } from './timer';

/** What the app may not know yet. */
export interface Doubts {
  faults: readonly ReadFault[];
  /** The purchase service has neither answered nor proved unreachable. */
  isPlanUnconfirmed: boolean;
}

/** A day whose records could not be read may only look missed. */
function restsOnUnread(faults: readonly ReadFault[], first: Day): boolean {
  // A live streak can reach back across two months' freezes.
  const reach = monthOf(shiftDay(first, -2 * FREEZES_PER_MONTH - 1));
  return faults.some(
    ({ part, month, kind }) =>
      kind === 'unavailable' &&
      (month ? month >= reach : ['freezes', 'settings', 'entitlement'].includes(part)),
  );
}

function isOverdue(entitlement: Entitlement | null, now: number): boolean {
  return (
    !!entitlement?.premium && !!entitlement.expiresAt && Date.parse(entitlement.expiresAt) <= now
  );
}

/** Freezes cover the days before this one: up to today, or as far as a lapsed plan still ran. */
function coverEnds(entitlement: Entitlement | null, moment: Moment): Day | null {
  if (entitlement?.premium) return moment.today;
  if (!entitlement?.expiresAt) return null;
  const lastInstant = Date.parse(entitlement.expiresAt) - 1;
  return shiftDay(wallClockAt(lastInstant, moment.utcOffsetMinutes).day, 1);
}

export function checkMissedDays(records: Records, moment: Moment, doubts: Doubts): Records {
  const { sessions, settings, entitlement } = records;
  const { today } = moment;
  const until = earlierOf(sessions.find(isRunning)?.localDate ?? today, today);
  if (settings.lastStreakCheckDate === until) return records;

  // A clock set back takes the check date with it, but the gaps before a session are settled.
  const newest = sessions.find(({ localDate }) => localDate < today);
  const first = laterOf(settings.lastStreakCheckDate ?? today, newest?.localDate ?? '');
  if (restsOnUnread(doubts.faults, first)) return records;
  if (doubts.isPlanUnconfirmed && isOverdue(entitlement, moment.now)) return records;

  const covered = { first, until: earlierOf(until, coverEnds(entitlement, moment) ?? first) };
  return {
    ...records,
    freezes: coverMissedDays(records, covered, moment),
    settings: { ...settings, lastStreakCheckDate: until },
  };
}
