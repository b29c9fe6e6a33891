/** The month that Stats shows, its figures, and one activity's story. */

import {
  activityCounts,
  activityMoods,
  earlierOf,
  isListed,
  laterOf,
  monthFigures,
  monthOf,
  monthRange,
  shiftMonth,
  type ActivityCounts,
  type ActivityId,
  type ActivityMoods,
  type Month,
  type MonthFigures,
} from '@morning/rules';
import { useMemo, useState } from 'react';
import { useDayRecords, useMoment, useSessions } from './useRecords';

interface Stats {
  figures: MonthFigures;
  hasEarlierMonth: boolean;
  hasLaterMonth: boolean;
  step: (months: number) => void;
}

interface ActivityStory {
  counts: ActivityCounts;
  moods: ActivityMoods;
  isInHistory: boolean;
}

export function useStats(): Stats {
  const records = useDayRecords();
  const moment = useMoment();
  const thisMonth = monthOf(moment.today);
  // Until a month is chosen, Stats moves on with the calendar.
  const [chosen, setChosen] = useState<Month | null>(null);
  const { first, last } = monthRange(records.sessions, moment);
  const month = laterOf(first, earlierOf(chosen ?? thisMonth, last));
  return {
    figures: useMemo(() => monthFigures(records, month, moment), [records, month, moment]),
    hasEarlierMonth: month > first,
    hasLaterMonth: month < last,
    step: (months) => {
      const next = shiftMonth(month, months);
      setChosen(next === thisMonth ? null : next);
    },
  };
}

export function useActivityStory(activity: ActivityId, month: Month): ActivityStory {
  const sessions = useSessions();
  const moment = useMoment();
  return {
    counts: useMemo(
      () => activityCounts(sessions, activity, month, moment),
      [sessions, activity, month, moment],
    ),
    moods: useMemo(() => activityMoods(sessions, activity, moment), [sessions, activity, moment]),
    isInHistory: sessions.some((session) => isListed(session, activity)),
  };
}
