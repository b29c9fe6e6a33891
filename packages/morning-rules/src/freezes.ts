/** Which missed days freezes cover, and which of them count as used. */

import { monthOf, shiftDay, wallClockAt } from './days';
import type { Day, DayRecords, Entitlement, Moment, Month, StreakFreeze } from './records.types';
import { countedDaysSince, isCounted, streaksThrough } from './streak';

export const FREEZES_PER_MONTH = 2;

/** The first day on which a plan that has lapsed no longer ran. */
export function firstDayLapsed(entitlement: Entitlement | null, moment: Moment): Day | null {
  if (!entitlement?.expiresAt || entitlement.premium) return null;
  const lastInstant = Date.parse(entitlement.expiresAt) - 1;
  return shiftDay(wallClockAt(lastInstant, moment.utcOffsetMinutes).day, 1);
}

export function hasFreeze(freezes: readonly StreakFreeze[], day: Day): boolean {
  return freezes.some(({ coveredDate }) => coveredDate === day);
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
  const counted = countedDaysSince(sessions, first);
  // A check that had to wait can span several streaks, and each gap in one is covered in turn.
  const gapStarts = [...counted].reverse().map((day) => shiftDay(day, 1));
  if (streaksThrough({ sessions, freezes }, first).current > 0) gapStarts.unshift(first);
  for (const start of gapStarts) {
    for (let day = start; day < until && !counted.has(day); day = shiftDay(day, 1)) {
      if (hasFreeze(freezes, day)) continue;
      const monthKey = monthOf(day);
      if (freezesLeft({ sessions, freezes }, monthKey, today) === 0) break;
      const appliedAt = new Date(now).toISOString();
      freezes = [...freezes, { id: `freeze-${day}`, coveredDate: day, monthKey, appliedAt }];
    }
  }
  return freezes;
}
