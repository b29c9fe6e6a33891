/** Session detail: one morning as a page of a journal. */

import type { ActivityId, Session } from '@morning/rules';
import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { layout } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { TextLink } from '../../components/common/TextLink';
import { TopBar } from '../../components/common/TopBar';
import { DeleteSessionDialog } from '../../components/history/DeleteSessionDialog';
import { LeafBar } from '../../components/history/LeafBar';
import { LogCard } from '../../components/history/LogCard';
import { SameDayLinks } from '../../components/history/SameDayLinks';
import { SessionTitle } from '../../components/history/SessionTitle';
import type { StackRoutes } from '../../constants/routes.types';
import { fontSize } from '../../constants/theme';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useLeafing, useStoredSession } from '../../hooks/useSessionDetail';

interface JournalPageProps {
  session: Session;
  activity: ActivityId | null;
}

function JournalPage({ session, activity }: JournalPageProps): ReactElement {
  const leafing = useLeafing(session, activity);
  const { openForm } = useOpenSession();
  const [isAsking, setIsAsking] = useState(false);
  const openItsForm = (): void => openForm(session);
  return (
    <Screen footer={<LeafBar {...leafing} day={session.localDate} activity={activity} />}>
      <TopBar>
        <View style={layout.row}>
          <IconButton
            icon="trash-can-outline"
            label="Delete"
            tone="muted"
            onPress={() => setIsAsking(true)}
          />
          <TextLink title="Edit" icon="pencil-outline" onPress={openItsForm} />
        </View>
      </TopBar>
      {/* Each session gets a new page, which starts at its top. */}
      <Page key={session.id} tabIndex={0}>
        <View>
          <SessionTitle session={session} />
          <SameDayLinks {...leafing} />
        </View>
        <LogCard log={session} onAdd={openItsForm} />
        {session.note.trim() !== '' && (
          <Card>
            <AppText selectable style={styles.note}>
              {session.note}
            </AppText>
          </Card>
        )}
      </Page>
      {isAsking && <DeleteSessionDialog session={session} onClose={() => setIsAsking(false)} />}
    </Screen>
  );
}

export function SessionDetailScreen({
  route: { params },
}: StackScreenProps<StackRoutes, 'SessionDetail'>): ReactElement {
  const session = useStoredSession(params.id);
  return session ? (
    <JournalPage session={session} activity={params.activity ?? null} />
  ) : (
    <Screen>
      <TopBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { fontSize: fontSize.lg },
});
