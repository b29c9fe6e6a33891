/** Check-in: mood, activities and a note for the session that just ended. */

import type { ReactElement } from 'react';
import { ActionBar } from '../../components/common/ActionBar';
import { Notice } from '../../components/common/Notice';
import { LogForm } from '../../components/log/LogForm';
import { useCheckIn } from '../../hooks/useCheckIn';

export function CheckInScreen(): ReactElement | null {
  const checkIn = useCheckIn();
  if (!checkIn) return null;
  const { draft, edit, save, skip, needsMood } = checkIn;
  return (
    <LogForm key={draft.id} title="How was your morning?" session={draft} log={draft} onEdit={edit}>
      <ActionBar main={{ title: 'Save', onPress: save }} other={{ title: 'Skip', onPress: skip }}>
        {needsMood && <Notice message="A mood is needed to save. Choose one, or tap Skip." />}
      </ActionBar>
    </LogForm>
  );
}
