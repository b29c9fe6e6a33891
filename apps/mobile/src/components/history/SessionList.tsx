/** History's rows under their months. It tells which month the user has scrolled to. */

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
  const hasScrolled = useRef(false);
  const toldMonth = useRef<Month>(undefined);
  function followScroll({ viewableItems }: { viewableItems: ViewToken<Session>[] }): void {
    // A heading has no index.
    const row = viewableItems.find(({ index }) => index !== null);
    if (!hasScrolled.current || !row || monthOf(row.item.localDate) === toldMonth.current) return;
    toldMonth.current = monthOf(row.item.localDate);
    onScrolledTo(toldMonth.current);
  }
  return (
    <SectionList
      sections={months}
      renderItem={({ item }) => <SessionRow session={item} activity={activity} />}
      renderSectionHeader={({ section }) => <MonthHeading {...section} />}
      // The list measures sticky headings at offset 0, and then jumps or goes blank.
      stickySectionHeadersEnabled={false}
      onScroll={() => (hasScrolled.current = true)}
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
