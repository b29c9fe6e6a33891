/** Which missed days freezes cover, and which of them count as used. */

import { monthOf, shiftDay, wallClockAt } from './days';
import type { Day, DayRecords, Moment, Month, StreakFreeze } from './records.types';
import { countedDays, streaksOn } from './streak';

export const FREEZES_PER_MONTH = 2;

export interface FreezeNews {
  days: Day[];
  /** The day on which the streak broke all the same. */
  uncoveredDay: Day | null;
}

/** A wrong clock can freeze days to come. Such a freeze is used only once its day is missed. */
export function frozenDays({ sessions, freezes }: DayRecords, today: Day): Day[] {
  return freezes
    .map(({ coveredDate }) => coveredDate)
    .filter((day) => day < today && countedDays(sessions, day, day).size === 0);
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
  if (first >= until || streaksOn({ sessions, freezes }, first).current === 0) return freezes;
  const counted = countedDays(sessions, first, until);
  for (let day = first; day < until; day = shiftDay(day, 1)) {
    const held = freezes.find(({ coveredDate }) => coveredDate === day);
    // One that a wrong clock gave ahead of time is applied anew, so that Home tells of it.
    if (counted.has(day) || (held && Date.parse(held.appliedAt) <= now)) continue;
    const others = freezes.filter((freeze) => freeze !== held);
    const monthKey = monthOf(day);
    if (freezesLeft({ sessions, freezes: others }, monthKey, today) === 0) break;
    const appliedAt = new Date(now).toISOString();
    freezes = [...others, { id: `freeze-${day}`, coveredDate: day, monthKey, appliedAt }];
  }
  return freezes;
}

/** The freezes that were applied today. */
export function freezeNews(records: DayRecords, moment: Moment): FreezeNews | null {
  const { today, utcOffsetMinutes } = moment;
  const freezes = records.freezes.filter(
    ({ appliedAt }) => wallClockAt(Date.parse(appliedAt), utcOffsetMinutes).day === today,
  );
  const days = frozenDays({ ...records, freezes }, today).sort();
  const last = days.at(-1);
  if (!last) return null;
  const next = shiftDay(last, 1);
  const isBroken = next < today && streaksOn(records, shiftDay(next, 1)).current === 0;
  return { days, uncoveredDay: isBroken ? next : null };
}
