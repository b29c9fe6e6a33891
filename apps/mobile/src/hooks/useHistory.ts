/** History's place, which is in its route, and the list that was last started from there. */

import {
  indexOfMonth,
  monthSections,
  type ActivityId,
  type Month,
  type MonthSection,
} from '@morning/rules';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { TabRoutes } from '../constants/routes.types';
import { useSessions } from './useRecords';

export type HistoryProps = BottomTabScreenProps<TabRoutes, 'History'>;

interface History {
  activity: ActivityId | null;
  hasSessions: boolean;
  /** Every month that has sessions under the filter. */
  months: MonthSection[];
  /** Those from the list's start back. */
  listed: MonthSection[];
  /** Changes whenever the list starts anew, even at the same month. */
  listKey: number;
  /** The one just after the list's start. */
  laterMonth: Month | undefined;
  monthInView: Month | undefined;
  filterBy: (activity: ActivityId | null) => void;
  /** Without a month, the newest. */
  goTo: (month?: Month) => void;
  onScrolledTo: (month: Month) => void;
}

export function useHistory({ route, navigation }: HistoryProps): History {
  const { activity = null, month: place } = route.params ?? {};
  const [list, setList] = useState({ month: place, key: 0 });
  const goTo = useCallback(
    (month?: Month) => {
      navigation.setParams({ month });
      setList(({ key }) => ({ month, key: key + 1 }));
    },
    [navigation],
  );
  useEffect(() => navigation.addListener('tabPress', () => goTo()), [navigation, goTo]);

  const sessions = useSessions();
  const months = useMemo(() => monthSections(sessions, activity), [sessions, activity]);
  const start = indexOfMonth(months, list.month);
  return {
    activity,
    hasSessions: sessions.length > 0,
    months,
    listed: useMemo(() => months.slice(start), [months, start]),
    listKey: list.key,
    laterMonth: months[start - 1]?.month,
    monthInView: months[indexOfMonth(months, place)]?.month,
    filterBy: (picked) => {
      navigation.setParams({ activity: picked });
      goTo(place);
    },
    goTo,
    onScrolledTo: useCallback((month) => navigation.setParams({ month }), [navigation]),
  };
}
