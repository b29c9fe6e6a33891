/** History: every finished session, newest first, by activity and from any month. */

import type { Month } from '@morning/rules';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityFilter } from '../../components/common/ActivityFilter';
import { TextLink } from '../../components/common/TextLink';
import { layout } from '../../components/common/layout';
import { Page, PageTitle } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { MonthPicker } from '../../components/history/MonthPicker';
import { NothingListed } from '../../components/history/NothingListed';
import { SessionList } from '../../components/history/SessionList';
import { MIN_TARGET, spacing } from '../../constants/theme';
import { useHistory, type HistoryProps } from '../../hooks/useHistory';
import { dateText } from '../../text/dates';

export function HistoryScreen(props: HistoryProps): ReactElement | null {
  const history = useHistory(props);
  const { activity, show, hasSessions, months, laterMonth, monthInView } = history;
  // Behind another tab, the rows would be kept up to date for nothing.
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'History');
  if (!isOpenTab) return null;

  const showMonth = (month?: Month): void => show({ activity, month });
  const actions = (
    <View style={[layout.tightRow, styles.actions]}>
      {!history.isAtNewest && (
        <TextLink title="Newest" icon="arrow-collapse-up" onPress={() => showMonth()} />
      )}
      {months.length > 1 && <MonthPicker months={months} inView={monthInView} onPick={showMonth} />}
    </View>
  );
  return (
    <Screen>
      <View style={styles.header}>
        <PageTitle title="History" action={actions} />
        {hasSessions && (
          <ActivityFilter
            value={activity}
            onChange={(picked) => show({ activity: picked, month: monthInView })}
          />
        )}
        {/* Outside the list that it replaces, so that quick taps all land on one control. */}
        {laterMonth && (
          <TextLink
            title={`Show ${dateText(laterMonth, 'monthAndYear')}`}
            icon="chevron-up"
            onPress={() => showMonth(laterMonth)}
            style={styles.later}
          />
        )}
      </View>
      {months.length > 0 ? (
        <SessionList
          // A new list starts at its top, and draws one screenful in place of a whole window.
          key={history.visit}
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

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  actions: { minHeight: MIN_TARGET, marginBottom: spacing.xs },
  later: { justifyContent: 'center' },
});
