/** History's filter, the month that its list starts at, and the sessions that it lists. */

import { monthSections, type ActivityId, type Month, type MonthSection } from '@morning/rules';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { SectionList } from 'react-native';
import type { TabRoutes } from '../constants/routes.types';
import { useSessions } from './useRecords';

export type HistoryProps = BottomTabScreenProps<TabRoutes, 'History'>;

interface Place {
  activity: ActivityId | null;
  /** Without one, the list starts at the newest. */
  month?: Month;
}

interface History extends Place {
  show: (place: Place) => void;
  list: RefObject<SectionList<MonthSection['data'][number], MonthSection> | null>;
  hasSessions: boolean;
  /** Every month that has sessions under the filter. */
  months: MonthSection[];
  /** Those from the chosen month back. */
  listed: MonthSection[];
  /** The one just after the list's start. */
  laterMonth: Month | undefined;
}

export function useHistory({ route, navigation }: HistoryProps): History {
  const [place, setPlace] = useState<Place>(route.params ?? { activity: null });
  const [request, setRequest] = useState(route.params);
  if (route.params && route.params !== request) {
    setRequest(route.params);
    setPlace(route.params);
  }

  const list: History['list'] = useRef(null);
  useEffect(() => list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false }), [place]);
  useEffect(
    () => navigation.addListener('tabPress', () => setPlace(({ activity }) => ({ activity }))),
    [navigation],
  );

  const { activity, month } = place;
  const sessions = useSessions();
  const months = useMemo(() => monthSections(sessions, activity), [sessions, activity]);
  const start = Math.max(month ? months.findIndex((each) => each.month <= month) : 0, 0);
  return {
    ...place,
    show: setPlace,
    list,
    hasSessions: sessions.length > 0,
    months,
    listed: useMemo(() => months.slice(start), [months, start]),
    laterMonth: months[start - 1]?.month,
  };
}
