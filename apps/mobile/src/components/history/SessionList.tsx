/** History's rows under their months. It tells which month has scrolled to the top. */

import {
  monthOf,
  type ActivityId,
  type Month,
  type MonthSection,
  type Session,
} from '@morning/rules';
import { memo, useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, type ViewToken } from 'react-native';
import { spacing } from '../../constants/theme';
import { MonthHeading } from './MonthHeading';
import { SessionRow } from './SessionRow';

// With less than half of it on screen, a row is behind the heading that sticks there.
const IN_VIEW = { itemVisiblePercentThreshold: 50 };

interface SessionListProps {
  months: readonly MonthSection[];
  activity: ActivityId | null;
  onScrolledTo: (month: Month) => void;
}

export const SessionList = memo(function SessionList({
  months,
  activity,
  onScrolledTo,
}: SessionListProps): ReactElement {
  const topMonth = useRef(months[0]?.month);
  function followScroll({ viewableItems }: { viewableItems: ViewToken<Session>[] }): void {
    // A heading has no index.
    const row = viewableItems.find(({ index }) => index !== null);
    if (!row || monthOf(row.item.localDate) === topMonth.current) return;
    topMonth.current = monthOf(row.item.localDate);
    onScrolledTo(topMonth.current);
  }
  return (
    <SectionList
      sections={months}
      renderItem={({ item }) => <SessionRow session={item} activity={activity} />}
      renderSectionHeader={({ section }) => <MonthHeading {...section} />}
      stickySectionHeadersEnabled
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={followScroll}
      // Four screens each way keep ahead of a fling. More would slow every tap on a long list.
      windowSize={9}
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
