/** Asks before deleting a session, and says what that does to the streak. */

import type { Session } from '@morning/rules';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useRecords';
import { useDeletion } from '../../hooks/useSessionDetail';
import { dateWithYearIfOther, startTimeText } from '../../text/dates';
import { joinParts } from '../../text/wording';
import { Dialog } from '../common/Dialog';

interface DeleteSessionDialogProps {
  session: Session;
  onClose: () => void;
}

export function DeleteSessionDialog({ session, onClose }: DeleteSessionDialogProps): ReactElement {
  const { streakBefore, streakAfter, confirm } = useDeletion(session);
  const date = dateWithYearIfOther(session.localDate, 'long', useToday());
  const sentences = [
    `The session of ${date} at ${startTimeText(session)} will be gone for good.`,
    streakAfter < streakBefore &&
      `Your current streak will drop from ${streakBefore} to ${streakAfter}.`,
    'Your best streak and milestones stay.',
  ];
  function deleteAndClose(): void {
    onClose();
    confirm();
  }
  return (
    <Dialog
      title="Delete this session?"
      message={joinParts(sentences, ' ')}
      cancel={{ title: 'Keep session', onPress: onClose }}
      destroy={{ title: 'Delete session', onPress: deleteAndClose }}
    />
  );
}
