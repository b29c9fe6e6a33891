/** The month that Stats shows, and its figures. */

import {
  earlierOf,
  laterOf,
  monthFigures,
  monthOf,
  monthRange,
  shiftMonth,
  type Month,
  type MonthFigures,
} from '@morning/rules';
import { useMemo, useState } from 'react';
import { useDayRecords, useMoment } from './useRecords';

interface Stats {
  figures: MonthFigures;
  hasEarlierMonth: boolean;
  hasLaterMonth: boolean;
  step: (months: number) => void;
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
