/** Asks before ending a session, and says what is left and what is at stake. */

import { MS_PER_MINUTE, type Session } from '@morning/rules';
import type { ReactElement } from 'react';
import { useStake, useTimeLeft } from '../../hooks/useRunningSession';
import { Dialog } from '../common/Dialog';

interface EndEarlyDialogProps {
  session: Session;
  onEnd: () => void;
  onCancel: () => void;
}

export function EndEarlyDialog({ session, onEnd, onCancel }: EndEarlyDialogProps): ReactElement {
  const minutes = Math.round(useTimeLeft(session, 1000) / MS_PER_MINUTE);
  const left = ['Less than a minute is', '1 minute is'][minutes] ?? `${minutes} minutes are`;
  const stake = useStake(session);
  return (
    <Dialog
      title="End early?"
      message={`${left} left. ${stake}`}
      cancel={{ title: 'Keep going', onPress: onCancel }}
      destroy={{ title: 'End session', onPress: onEnd }}
    />
  );
}
