/** Session detail: correct what was logged, or delete the session. */

import type { Session } from '@morning/rules';
import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { ActionBar } from '../../components/common/ActionBar';
import { Dialog } from '../../components/common/Dialog';
import { IconButton } from '../../components/common/IconButton';
import { DeleteSessionDialog } from '../../components/history/DeleteSessionDialog';
import { LogForm } from '../../components/log/LogForm';
import type { StackRoutes } from '../../constants/routes.types';
import { useSessionEditor, useStoredSession } from '../../hooks/useSessionDetail';

interface SessionEditorProps {
  session: Session;
  onBack: () => void;
}

function SessionEditor({ session, onBack }: SessionEditorProps): ReactElement {
  const { log, edit, close, leaving } = useSessionEditor(session);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  return (
    <LogForm
      title="Session"
      titleAction={<IconButton icon="close" label="Back" onPress={onBack} />}
      session={session}
      log={log}
      onEdit={edit}
      canClearMood
    >
      <ActionBar
        main={{ title: 'Save', onPress: () => close('save') }}
        other={{ title: 'Delete', onPress: () => setIsAskingToDelete(true) }}
      />
      {isAskingToDelete && (
        <DeleteSessionDialog
          session={session}
          onCancel={() => setIsAskingToDelete(false)}
          onConfirm={() => {
            setIsAskingToDelete(false);
            close('delete');
          }}
        />
      )}
      {leaving && (
        <Dialog
          title="Discard your changes?"
          message="What you changed here has not been saved."
          destroy={{ title: 'Discard', onPress: leaving.discard }}
          cancel={{ title: 'Keep editing', onPress: leaving.stay }}
        />
      )}
    </LogForm>
  );
}

export function SessionDetailScreen({
  route,
  navigation,
}: StackScreenProps<StackRoutes, 'SessionDetail'>): ReactElement | null {
  const session = useStoredSession(route.params.id);
  return session ? <SessionEditor session={session} onBack={() => navigation.goBack()} /> : null;
}
