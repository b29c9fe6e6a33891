/** History: every finished session, newest first, by activity and from any month. */

import { ACTIVITIES, entryOf, type ActivityId } from '@morning/rules';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { ActivityFilter } from '../../components/common/ActivityFilter';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PageTitle } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { MonthHeading } from '../../components/history/MonthHeading';
import { MonthPicker } from '../../components/history/MonthPicker';
import { SessionRow } from '../../components/history/SessionRow';
import { spacing } from '../../constants/theme';
import { useHistory, type HistoryProps } from '../../hooks/useHistory';
import { dateText } from '../../text/dates';

function NothingListed({ activity }: { activity: ActivityId | null }): ReactElement {
  if (!activity) {
    return (
      <EmptyState
        icon="history"
        title="No sessions yet."
        hint="Start a morning from Home, and it will be kept here."
      />
    );
  }
  const { icon, label } = entryOf(ACTIVITIES, activity);
  return (
    <EmptyState
      icon={icon}
      tone={activity}
      title={`No sessions with ${label} yet.`}
      hint="Tick it at a check-in, or add it to an earlier session."
    />
  );
}

export function HistoryScreen(props: HistoryProps): ReactElement | null {
  const { activity, month, show, list, hasSessions, months, listed, laterMonth } =
    useHistory(props);
  // The tab always opens at the top, so behind another tab its rows would be kept up for nothing.
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'History');
  if (!isOpenTab) return null;
  const picker = (
    <MonthPicker months={months} onPick={(picked) => show({ activity, month: picked })} />
  );
  return (
    <Screen>
      <View style={styles.header}>
        <PageTitle title="History" action={hasSessions && picker} />
        {hasSessions && (
          <ActivityFilter
            value={activity}
            onChange={(picked) => show({ activity: picked, month })}
          />
        )}
      </View>
      <SectionList
        // A new list draws one screenful, where the old one would redraw its whole window.
        key={`${activity} ${listed[0]?.month}`}
        ref={list}
        sections={listed}
        renderItem={({ item }) => <SessionRow session={item} />}
        renderSectionHeader={({ section }) => <MonthHeading {...section} />}
        stickySectionHeadersEnabled
        // Four screens each way keep ahead of a fling. More would slow every tap on a long list.
        windowSize={9}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          laterMonth ? (
            <Button
              title={`Show ${dateText(laterMonth, 'monthAndYear')}`}
              icon="chevron-up"
              variant="text"
              onPress={() => show({ activity, month: laterMonth })}
            />
          ) : null
        }
        ListEmptyComponent={<NothingListed activity={hasSessions ? activity : null} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
