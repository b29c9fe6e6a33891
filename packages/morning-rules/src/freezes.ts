/** Which missed days freezes cover, and which of them count as used. */

import { monthOf, shiftDay, wallClockAt } from './days';
import type { Day, DayRecords, Entitlement, Moment, Month, StreakFreeze } from './records.types';
import { countedDays, isCounted, streaksThrough } from './streak';

export const FREEZES_PER_MONTH = 2;

/** Freezes cover the days before this one: up to today, or as far as a lapsed plan still ran. */
export function coverEnds(entitlement: Entitlement | null, moment: Moment): Day | null {
  if (entitlement?.premium) return moment.today;
  if (!entitlement?.expiresAt) return null;
  const lastInstant = Date.parse(entitlement.expiresAt) - 1;
  return shiftDay(wallClockAt(lastInstant, moment.utcOffsetMinutes).day, 1);
}

/** A wrong clock can freeze days to come. Such a freeze is used only once its day is missed. */
export function frozenDays({ sessions, freezes }: DayRecords, today: Day): Day[] {
  return freezes
    .map(({ coveredDate }) => coveredDate)
    .filter((day) => day < today && !isCounted(sessions, day));
}

export function freezesLeft({ sessions, freezes }: DayRecords, month: Month, today: Day): number {
  const ofMonth = freezes.filter(({ monthKey }) => monthKey === month);
  return Math.max(FREEZES_PER_MONTH - frozenDays({ sessions, freezes: ofMonth }, today).length, 0);
}

/** All freezes, once the days from `first` up to, but not including, `until` are covered. */
export function coverMissedDays(
  { sessions, freezes }: DayRecords,
  { first, until }: { first: Day; until: Day },
  { now, today }: Moment,
): readonly StreakFreeze[] {
  if (first >= until) return freezes;
  const counted = countedDays(sessions, first, until);
  // A check that had to wait can span several streaks, and each gap in one is covered in turn.
  const gapStarts = [...counted].sort().map((day) => shiftDay(day, 1));
  if (streaksThrough({ sessions, freezes }, first).current > 0) gapStarts.unshift(first);
  for (const start of gapStarts) {
    for (let day = start; day < until && !counted.has(day); day = shiftDay(day, 1)) {
      const held = freezes.find(({ coveredDate }) => coveredDate === day);
      // One that a wrong clock gave ahead of time is applied anew, so that Home tells of it.
      if (held && Date.parse(held.appliedAt) <= now) continue;
      const others = freezes.filter((freeze) => freeze !== held);
      const monthKey = monthOf(day);
      if (freezesLeft({ sessions, freezes: others }, monthKey, today) === 0) break;
      const appliedAt = new Date(now).toISOString();
      freezes = [...others, { id: `freeze-${day}`, coveredDate: day, monthKey, appliedAt }];
    }
  }
  return freezes;
}
