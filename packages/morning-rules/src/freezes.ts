/** Which missed days a premium user's freezes cover. */

import { dayNumber, daysFrom, monthOf } from './days';
import type { Day, Month, Session, StreakFreeze } from './records.types';
import { countedDays, streaksOf } from './streak';

export const FREEZES_PER_MONTH = 2;

export function freezesLeft(freezes: readonly StreakFreeze[], month: Month): number {
  const used = freezes.filter(({ monthKey }) => monthKey === month).length;
  return Math.max(FREEZES_PER_MONTH - used, 0);
}

/** The new freezes for the days from `first` up to, but not including, `until`. */
export function coverMissedDays(
  sessions: readonly Session[],
  freezes: readonly StreakFreeze[],
  { first, until }: { first: Day; until: Day },
  now: number,
): StreakFreeze[] {
  if (first >= until) return [];
  const counted = countedDays(sessions, first, until);
  const frozen = new Set(freezes.map(({ coveredDate }) => coveredDate));
  const added: StreakFreeze[] = [];
  let isStreakLive = streaksOf(sessions, freezes, first).current > 0;

  for (const day of daysFrom(first, dayNumber(until) - dayNumber(first))) {
    if (counted.has(day)) {
      isStreakLive = true;
    } else if (isStreakLive && !frozen.has(day)) {
      const monthKey = monthOf(day);
      isStreakLive = freezesLeft([...freezes, ...added], monthKey) > 0;
      if (isStreakLive) {
        const appliedAt = new Date(now).toISOString();
        added.push({ id: `freeze-${day}`, coveredDate: day, monthKey, appliedAt });
      }
    }
  }
  return added;
}
