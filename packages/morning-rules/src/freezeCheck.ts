/** When the check for missed days runs, and over which days. */

import { earlierOf, monthOf, shiftDay } from './days';
import { coverMissedDays, firstDayLapsed, FREEZES_PER_MONTH } from './freezes';
import type { Day, Entitlement, Moment, ReadFault, Records, Settings } from './records.types';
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
      kind === 'unavailable' && (month ? month >= reach : ['freezes', 'settings'].includes(part)),
  );
}

/** The cached plan did not load, or is past its end: only the purchase service can tell. */
function isPlanInDoubt(held: Entitlement | null, doubts: Doubts, now: number): boolean {
  if (!held) return doubts.faults.some(({ part }) => part === 'entitlement');
  const endsAt = held.premium && held.expiresAt ? Date.parse(held.expiresAt) : Infinity;
  return doubts.isPlanUnconfirmed && endsAt <= now;
}

/** Until the check has run, a day may only look missed, or may yet be frozen. */
export function isCheckedUpTo({ lastStreakCheckDate }: Partial<Settings>, day: Day): boolean {
  return (lastStreakCheckDate ?? '') >= day;
}

export function checkMissedDays(records: Records, moment: Moment, doubts: Doubts): Records {
  const { sessions, settings, entitlement } = records;
  const { today } = moment;
  const until = earlierOf(sessions.find(isRunning)?.localDate ?? today, today);
  // Only Start moves the date back. Here a wrong clock would open settled gaps to freezes again.
  if (isCheckedUpTo(settings, until)) return records;

  const first = settings.lastStreakCheckDate ?? until;
  if (restsOnUnread(doubts.faults, first) || isPlanInDoubt(entitlement, doubts, moment.now)) {
    return records;
  }
  const coverEnds = entitlement?.premium ? until : firstDayLapsed(entitlement, moment);
  return {
    ...records,
    freezes: coverEnds
      ? coverMissedDays(records, { first, until: earlierOf(until, coverEnds) }, moment)
      : records.freezes,
    settings: { ...settings, lastStreakCheckDate: until },
  };
}
