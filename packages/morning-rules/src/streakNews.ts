/** What there is to say of the streak today: its freezes, its break, and what today means. */

import { monthOf, shiftDay, wallClockAt } from './days';
import { coverEnds, freezesLeft, frozenDays } from './freezes';
import type { Day, DayRecords, Entitlement, Moment, Settings } from './records.types';
import { isCounted, latestDay, streaksThrough, type Streaks } from './streak';
import { isCompleted } from './timer';

export interface StreakRecords
  extends DayRecords, Pick<Settings, 'bestStreak' | 'lastStreakCheckDate'> {
  entitlement: Entitlement | null;
}

export interface StreakNews {
  streak: number;
  /** The days that were frozen today, in order. */
  frozen: Day[];
  /** A break that the user may have counted on a freeze to prevent. */
  unfrozen: { day: Day; reason: 'noFreezeLeft' | 'premiumEnded' } | null;
  outlook: 'canGrow' | 'startsAgain' | 'passedBest' | null;
}

function frozenToday(records: DayRecords, { today, utcOffsetMinutes }: Moment): Day[] {
  // Yesterday's freeze is news today, even if a wrong clock gave it ahead of time.
  const yesterday = shiftDay(today, -1);
  const freezes = records.freezes.filter(
    ({ coveredDate, appliedAt }) =>
      coveredDate === yesterday ||
      wallClockAt(Date.parse(appliedAt), utcOffsetMinutes).day === today,
  );
  return frozenDays({ ...records, freezes }, today).sort();
}

function firstGapAfter(day: Day, records: DayRecords): Day {
  const next = shiftDay(day, 1);
  const isCovered =
    records.freezes.some(({ coveredDate }) => coveredDate === next) ||
    isCounted(records.sessions, next);
  return isCovered ? firstGapAfter(next, records) : next;
}

function unfrozenGap(
  records: StreakRecords,
  frozen: Day[],
  moment: Moment,
): StreakNews['unfrozen'] {
  const { sessions, entitlement, lastStreakCheckDate } = records;
  const lastAlive =
    frozen.at(-1) ??
    sessions.find((each) => each.localDate < moment.today && isCompleted(each))?.localDate;
  if (!lastAlive) return null;
  const day = firstGapAfter(lastAlive, records);
  if (day >= moment.today || day >= (lastStreakCheckDate ?? day)) return null;

  const end = coverEnds(entitlement, moment);
  if (end && day < end && freezesLeft(records, monthOf(day), day) === 0) {
    return { day, reason: 'noFreezeLeft' };
  }
  // Only a plan's end stops a check that has freezes left, whatever has been bought since.
  return frozen.length > 0 || day === end ? { day, reason: 'premiumEnded' } : null;
}

function outlookOf(
  { sessions, bestStreak, lastStreakCheckDate }: StreakRecords,
  { current, longestEarlier }: Streaks,
  day: Day,
): StreakNews['outlook'] {
  if (current === 0) {
    // Until the check has run, a freeze may yet save the streak.
    return longestEarlier > 0 && (lastStreakCheckDate ?? '') >= day ? 'startsAgain' : null;
  }
  if (!isCounted(sessions, day)) return 'canGrow';
  const hasJustPassed = longestEarlier > 0 && current === longestEarlier + 1;
  return hasJustPassed && current >= bestStreak ? 'passedBest' : null;
}

export function streakNews(records: StreakRecords, moment: Moment): StreakNews {
  const day = latestDay(records.sessions, moment);
  const streaks = streaksThrough(records, day);
  const frozen = frozenToday(records, moment);
  return {
    streak: streaks.current,
    frozen,
    unfrozen: unfrozenGap(records, frozen, moment),
    outlook: outlookOf(records, streaks, day),
  };
}
