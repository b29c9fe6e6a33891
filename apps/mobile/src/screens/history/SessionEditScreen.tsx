/** Correct what was logged for a session. */

import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { ActionBar } from '../../components/common/ActionBar';
import { Dialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { TopBar } from '../../components/common/TopBar';
import { SessionTitle } from '../../components/history/SessionTitle';
import { LogForm } from '../../components/log/LogForm';
import type { StackRoutes } from '../../constants/routes.types';
import { useStoredSession } from '../../hooks/useSessionDetail';
import { useSessionEdit } from '../../hooks/useSessionEdit';

export function SessionEditScreen({
  route,
}: StackScreenProps<StackRoutes, 'SessionEdit'>): ReactElement {
  const session = useStoredSession(route.params.id);
  const { unsaved, isRestored, changeLog, save, cancel, question } = useSessionEdit(
    route.params.id,
  );
  const footer = (
    <ActionBar main={{ title: 'Save', onPress: save }} other={{ title: 'Cancel', onPress: cancel }}>
      {isRestored && <Notice message="You have unsaved changes from last time." />}
    </ActionBar>
  );
  return (
    <Screen footer={footer}>
      <TopBar />
      {session && (
        <LogForm
          title={<SessionTitle session={session} />}
          session={session}
          log={unsaved ?? session}
          onChange={changeLog}
        />
      )}
      {question && (
        <Dialog
          title="Discard your changes?"
          message="What you changed here has not been saved."
          cancel={{ title: 'Keep editing', onPress: question.stay }}
          destroy={{ title: 'Discard', onPress: question.discard }}
        />
      )}
    </Screen>
  );
}
