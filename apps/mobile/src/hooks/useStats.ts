/** The month that Stats shows, and its figures. */

import {
  activityFigures,
  monthFigures,
  monthOf,
  shiftMonth,
  type ActivityFigures,
  type ActivityId,
  type Month,
  type MonthFigures,
} from '@morning/rules';
import { useMemo, useState } from 'react';
import { useSessions, useToday } from './useRecords';

interface Stats {
  figures: MonthFigures;
  hasLaterMonth: boolean;
  step: (months: number) => void;
}

export function useStats(): Stats {
  const sessions = useSessions();
  const today = useToday();
  // Until a month is chosen, Stats moves on with the calendar.
  const [chosen, setChosen] = useState<Month | null>(null);
  const month = chosen ?? monthOf(today);
  const newestDay = sessions[0]?.localDate ?? today;
  return {
    figures: useMemo(() => monthFigures(sessions, month, today), [sessions, month, today]),
    hasLaterMonth: month < monthOf(today) || month < monthOf(newestDay),
    step: (months) => {
      const next = shiftMonth(month, months);
      setChosen(next === monthOf(today) ? null : next);
    },
  };
}

export function useActivityFigures(activity: ActivityId, month: Month): ActivityFigures {
  const sessions = useSessions();
  return useMemo(() => activityFigures(sessions, activity, month), [sessions, activity, month]);
}
