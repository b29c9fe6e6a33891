/** When the check for missed days runs, and over which days. */

import { earlierOf, monthOf, shiftDay } from './days';
import { coverEnds, coverMissedDays, FREEZES_PER_MONTH } from './freezes';
import { sessionsOfDay } from './history';
import type { Day, Entitlement, Moment, ReadFault, Records, Session } from './records.types';
import { countedDays } from './streak';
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

/** Tells a corrected clock, which leaves one stray morning at most, from a clock set back. */
function isLivingOn(today: Day, sessions: readonly Session[]): boolean {
  const newest = sessions[0]?.localDate ?? today;
  return (
    countedDays(sessions, shiftDay(today, 1), newest).size <= 1 &&
    sessionsOfDay(sessions, today).length > 0
  );
}

export function checkMissedDays(records: Records, moment: Moment, doubts: Doubts): Records {
  const { sessions, settings, entitlement } = records;
  const { today } = moment;
  const until = earlierOf(sessions.find(isRunning)?.localDate ?? today, today);
  if (settings.lastStreakCheckDate === until) return records;

  const first = settings.lastStreakCheckDate ?? until;
  // Moving the check date back opens settled gaps to freezes again.
  if (first > until && !isLivingOn(today, sessions)) return records;
  if (restsOnUnread(doubts.faults, first)) return records;
  if (doubts.isPlanUnconfirmed && isOverdue(entitlement, moment.now)) return records;

  const covered = { first, until: earlierOf(until, coverEnds(entitlement, moment) ?? first) };
  return {
    ...records,
    freezes: coverMissedDays(records, covered, moment),
    settings: { ...settings, lastStreakCheckDate: until },
  };
}
