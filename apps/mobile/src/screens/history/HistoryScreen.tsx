/** History: every finished session, newest first, filtered by activity. */

import { ACTIVITIES, entryOf, monthOf, type Session } from '@morning/rules';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { Heading } from '../../components/common/Heading';
import { PageTitle, pageStyles } from '../../components/common/Page';
import { Pills } from '../../components/common/Pills';
import { Screen } from '../../components/common/Screen';
import { SessionRow } from '../../components/history/SessionRow';
import type { TabRoutes } from '../../constants/routes.types';
import { spacing } from '../../constants/theme';
import { dateText } from '../../text/wording';
import { useHistory } from '../../hooks/useHistory';

const FILTERS = [{ id: null, label: 'All', icon: 'time-outline' } as const, ...ACTIVITIES];

export function HistoryScreen({ route }: BottomTabScreenProps<TabRoutes, 'History'>): ReactElement {
  const navigation = useNavigation();
  const { activity, filterBy, sessions } = useHistory(route.params);
  const filter = entryOf(FILTERS, activity);
  const list = useRef<FlatList<Session>>(null);
  const isScrolled = useRef(false);
  const open = useCallback(
    (id: string) => navigation.navigate('SessionDetail', { id }),
    [navigation],
  );
  // Stats can change the filter while the list is scrolled far down.
  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderItem({ item, index }: ListRenderItemInfo<Session>): ReactElement {
    const month = monthOf(item.localDate);
    const opensMonth = !sessions[index - 1]?.localDate.startsWith(month);
    return (
      <>
        {opensMonth && <Heading style={styles.month}>{dateText(month, 'monthAndYear')}</Heading>}
        <SessionRow session={item} onOpen={open} />
      </>
    );
  }

  return (
    <Screen>
      <FlatList
        ref={list}
        data={sessions}
        renderItem={renderItem}
        onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
        windowSize={3}
        contentContainerStyle={[pageStyles.content, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle title="History" />
            <Pills
              label="Activity"
              options={FILTERS}
              value={filter.id}
              onChange={filterBy}
              fit="hug"
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={filter.icon}
            title={filter.id ? `No sessions with ${filter.label} yet.` : 'No sessions yet.'}
            hint={
              filter.id
                ? 'Tick it at a check-in, or add it to an earlier session.'
                : 'Start a morning from Home, and it will be kept here.'
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Rows carry their own spacing: the list does not count a gap when it places them.
  list: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  month: { marginTop: spacing.md },
});
