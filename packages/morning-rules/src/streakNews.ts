/** What there is to say of the streak today: its freezes, its break, and what today means. */

import { monthOf, shiftDay, shiftMonth, wallClockAt } from './days';
import { isCheckedUpTo } from './freezeCheck';
import { freezesLeft, frozenDays, hasFreeze } from './freezes';
import type { Day, DayRecords, Moment, Settings } from './records.types';
import { isCounted, latestDay, streaksNow } from './streak';
import { isCompleted } from './timer';
import { firstChartDay } from './week';

const SHORTEST_WORTH_TELLING = 3;

export interface StreakRecords
  extends DayRecords, Pick<Settings, 'bestStreak' | 'lastStreakCheckDate'> {
  /** The first day on which the plan now held no longer ran. */
  lapsedFrom: Day | null;
}

export interface StreakNews {
  streak: number;
  /** The days that were frozen today, in order. */
  frozen: Day[];
  /** The day that broke the streak, where the records prove why no freeze covered it. */
  unfrozen: { day: Day; reason: 'noFreezeLeft' | 'premiumEnded' } | null;
  outlook: 'canGrow' | 'startsAgain' | 'longest' | null;
}

function frozenToday(records: DayRecords, { today, utcOffsetMinutes }: Moment): Day[] {
  // Yesterday's freeze is news today, even if a wrong clock gave it ahead of time.
  const yesterday = shiftDay(today, -1);
  const lastMonth = shiftMonth(monthOf(today), -1);
  const freezes = records.freezes.filter(
    ({ coveredDate, monthKey, appliedAt }) =>
      coveredDate === yesterday ||
      (monthKey >= lastMonth && wallClockAt(Date.parse(appliedAt), utcOffsetMinutes).day === today),
  );
  return frozenDays({ ...records, freezes }, today).sort();
}

function unfrozenBreak(records: StreakRecords, moment: Moment): StreakNews['unfrozen'] {
  const { sessions, freezes, lapsedFrom } = records;
  const last = sessions.find((each) => each.localDate < moment.today && isCompleted(each));
  if (!last || !isCheckedUpTo(records, moment.today)) return null;
  let day = shiftDay(last.localDate, 1);
  while (hasFreeze(freezes, day)) day = shiftDay(day, 1);

  if (day >= moment.today || day < firstChartDay(sessions, moment)) return null;
  if (lapsedFrom && lapsedFrom <= day) return { day, reason: 'premiumEnded' };
  return freezesLeft(records, monthOf(day), day) === 0 ? { day, reason: 'noFreezeLeft' } : null;
}

function outlookOf(records: StreakRecords, streak: number, moment: Moment): StreakNews['outlook'] {
  const { sessions, bestStreak } = records;
  if (streak === 0)
    return bestStreak > 0 && isCheckedUpTo(records, moment.today) ? 'startsAgain' : null;
  if (!isCounted(sessions, latestDay(sessions, moment))) return 'canGrow';
  return streak >= Math.max(bestStreak, SHORTEST_WORTH_TELLING) ? 'longest' : null;
}

export function streakNews(records: StreakRecords, moment: Moment): StreakNews {
  const streak = streaksNow(records, moment).current;
  return {
    streak,
    frozen: frozenToday(records, moment),
    unfrozen: unfrozenBreak(records, moment),
    outlook: outlookOf(records, streak, moment),
  };
}
