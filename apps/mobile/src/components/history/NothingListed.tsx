/** What History shows with no sessions, or none with the chosen activity. */

import { ACTIVITIES, entryOf, type ActivityId } from '@morning/rules';
import type { ReactElement } from 'react';
import { EmptyState } from '../common/EmptyState';

interface NothingListedProps {
  activity: ActivityId | null;
}

export function NothingListed({ activity }: NothingListedProps): ReactElement {
  if (!activity) {
    return (
      <EmptyState
        icon="history"
        title="No sessions yet."
        hint="Start a morning from Home, and it will be kept here."
      />
    );
  }
  const { icon, label } = entryOf(ACTIVITIES, activity);
  return (
    <EmptyState
      icon={icon}
      tone={activity}
      title={`No sessions with ${label} yet.`}
      hint="Tick it at a check-in, or add it to an earlier session."
    />
  );
}
