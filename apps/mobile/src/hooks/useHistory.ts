/** History's place, which its route alone holds, and the sessions that it lists from there. */

import {
  indexOfMonth,
  monthSections,
  type ActivityId,
  type Month,
  type MonthSection,
} from '@morning/rules';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { HistoryPlace, TabRoutes } from '../constants/routes.types';
import { useSessions } from './useRecords';

export type HistoryProps = BottomTabScreenProps<TabRoutes, 'History'>;

interface History {
  visit: number;
  activity: ActivityId | null;
  show: (place: HistoryPlace) => void;
  hasSessions: boolean;
  /** Every month that has sessions under the filter. */
  months: MonthSection[];
  /** Those from the place's month back. */
  listed: MonthSection[];
  /** The one just after the list's start. */
  laterMonth: Month | undefined;
  monthInView: Month | undefined;
  isAtNewest: boolean;
  onScrolledTo: (month: Month) => void;
}

let visits = 0;

/** The one way to set History's place, from any tab. */
export function useShowInHistory(): History['show'] {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  return useCallback(
    (place) => navigation.navigate('History', { ...place, visit: (visits += 1) }),
    [navigation],
  );
}

export function useHistory({ route, navigation }: HistoryProps): History {
  const { activity = null, month, visit = 0 } = route.params ?? {};
  const show = useShowInHistory();
  useEffect(
    () =>
      navigation.addListener('tabPress', (event) => {
        event.preventDefault();
        show({ activity });
      }),
    [navigation, show, activity],
  );

  const sessions = useSessions();
  const months = useMemo(() => monthSections(sessions, activity), [sessions, activity]);
  const start = indexOfMonth(months, month);
  const [scrolled, setScrolled] = useState<{ visit: number; month: Month }>();
  const inView = scrolled?.visit === visit ? indexOfMonth(months, scrolled.month) : start;
  return {
    visit,
    activity,
    show,
    hasSessions: sessions.length > 0,
    months,
    listed: useMemo(() => months.slice(start), [months, start]),
    laterMonth: months[start - 1]?.month,
    // A filter with nothing to list hands the month on to the next one.
    monthInView: months[inView]?.month ?? month,
    isAtNewest: inView === 0,
    onScrolledTo: useCallback((top) => setScrolled({ visit, month: top }), [visit]),
  };
}
