/** History: every finished session, newest first, by activity and from any month. */

import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityFilter } from '../../components/common/ActivityFilter';
import { Title } from '../../components/common/Heading';
import { layout } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { TextLink } from '../../components/common/TextLink';
import { MonthPicker } from '../../components/history/MonthPicker';
import { NothingListed } from '../../components/history/NothingListed';
import { SessionList } from '../../components/history/SessionList';
import { MIN_TARGET, spacing } from '../../constants/theme';
import { useHistory, type HistoryProps } from '../../hooks/useHistory';
import { dateText } from '../../text/dates';

function OpenHistory(props: HistoryProps): ReactElement {
  const history = useHistory(props);
  const { activity, hasSessions, months, laterMonth, monthInView, goTo } = history;
  return (
    <Screen>
      <View style={styles.header}>
        <View style={[layout.spread, styles.titleRow]}>
          <Title>History</Title>
          {monthInView !== months[0]?.month && (
            <TextLink title="Newest" icon="arrow-collapse-up" onPress={() => goTo()} />
          )}
          {monthInView && <MonthPicker months={months} inView={monthInView} onPick={goTo} />}
        </View>
        {hasSessions && <ActivityFilter value={activity} onChange={history.filterBy} />}
        {/* Outside the list that it replaces, so that quick taps all land on one control. */}
        {laterMonth && (
          <TextLink
            title={`Show ${dateText(laterMonth, 'monthAndYear')}`}
            icon="chevron-up"
            onPress={() => goTo(laterMonth)}
            style={styles.later}
          />
        )}
      </View>
      {months.length > 0 ? (
        <SessionList
          // A new list starts at its top, and draws one screenful in place of a whole window.
          key={history.listKey}
          months={history.listed}
          activity={activity}
          onScrolledTo={history.onScrolledTo}
        />
      ) : (
        <Page>
          <NothingListed activity={hasSessions ? activity : null} />
        </Page>
      )}
    </Screen>
  );
}

export function HistoryScreen(props: HistoryProps): ReactElement | null {
  // Behind another tab, the rows would be kept up to date for nothing.
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'History');
  return isOpenTab ? <OpenHistory {...props} /> : null;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  titleRow: { minHeight: MIN_TARGET, marginVertical: spacing.xs, columnGap: spacing.sm },
  later: { justifyContent: 'center' },
});
