/** Asks before deleting a session, and says what that does to the streak. */

import type { Session } from '@morning/rules';
import type { ReactElement } from 'react';
import { useStreakWithout } from '../../hooks/useSessionDetail';
import { Dialog } from '../common/Dialog';

interface DeleteSessionDialogProps {
  session: Session;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteSessionDialog({
  session,
  onConfirm,
  onCancel,
}: DeleteSessionDialogProps): ReactElement {
  const { before, after } = useStreakWithout(session);
  const drop = after < before ? `Your current streak will drop from ${before} to ${after}. ` : '';
  return (
    <Dialog
      title="Delete this session?"
      message={`${drop}Your best streak and milestones stay. This can't be undone.`}
      destroy={{ title: 'Delete session', onPress: onConfirm }}
      cancel={{ title: 'Keep session', onPress: onCancel }}
    />
  );
}
