/** Session detail: one morning as a page of a journal. */

import { entryOf, MOODS } from '@morning/rules';
import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ActivityChips, Chip } from '../../components/common/Chip';
import { Page } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { TopBar } from '../../components/common/TopBar';
import { DeleteSessionDialog } from '../../components/history/DeleteSessionDialog';
import { SessionTitle } from '../../components/history/SessionTitle';
import type { StackRoutes } from '../../constants/routes.types';
import { fontSize } from '../../constants/theme';
import { useStoredSession } from '../../hooks/useSessionDetail';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ADD_ACTIVITIES } from '../../text/wording';

export function SessionDetailScreen({
  route,
  navigation,
}: StackScreenProps<StackRoutes, 'SessionDetail'>): ReactElement {
  const session = useStoredSession(route.params.id);
  const marginBottom = useSafeAreaInsets().bottom;
  const [isAsking, setIsAsking] = useState(false);
  const edit = (): void => navigation.navigate('SessionEdit', route.params);
  return (
    <Screen>
      <TopBar>
        <Button title="Edit" icon="pencil-outline" variant="text" onPress={edit} />
      </TopBar>
      {session && (
        <Page>
          <SessionTitle session={session} />
          {session.mood && <Chip {...entryOf(MOODS, session.mood)} />}
          {session.activities.length > 0 ? (
            <ActivityChips ids={session.activities} />
          ) : (
            <Button title={ADD_ACTIVITIES} icon="plus" variant="outlined" onPress={edit} />
          )}
          {session.note.trim() !== '' && (
            <Card>
              <AppText selectable style={styles.note}>
                {session.note}
              </AppText>
            </Card>
          )}
          <Button
            title="Delete"
            variant="danger"
            onPress={() => setIsAsking(true)}
            style={[styles.remove, { marginBottom }]}
          />
        </Page>
      )}
      {session && isAsking && (
        <DeleteSessionDialog session={session} onClose={() => setIsAsking(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { fontSize: fontSize.lg },
  remove: { alignSelf: 'center' },
});
