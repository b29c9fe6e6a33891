/** Check-in: mood, activities and a note for the session that just ended. */

import type { ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { ActionBar } from '../../components/common/ActionBar';
import { Notice } from '../../components/common/Notice';
import { LogForm } from '../../components/log/LogForm';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCheckIn } from '../../hooks/useCheckIn';

export function CheckInScreen(): ReactElement | null {
  const checkIn = useCheckIn();
  // Back leaves the app with the check-in still owed.
  useAndroidBack(BackHandler.exitApp);
  if (!checkIn) return null;
  const { draft, edit, close, needsMood, problem } = checkIn;
  return (
    <LogForm
      title="How was your morning?"
      session={draft}
      log={draft}
      onEdit={edit}
      problem={problem}
    >
      <ActionBar
        main={{ title: 'Save', onPress: () => close('save') }}
        other={{ title: 'Skip', onPress: () => close('skip'), leavesScreen: true }}
      >
        {needsMood && <Notice message="A mood is needed to save. Choose one, or tap Skip." />}
      </ActionBar>
    </LogForm>
  );
}
