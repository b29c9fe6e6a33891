/** Links from a session's page to the others of its day. */

import { isCompleted } from '@morning/rules';
import type { ReactElement } from 'react';
import type { Leafing } from '../../hooks/useSessionDetail';
import { timingText } from '../../text/wording';
import { EARLY_END_ICON } from '../common/Icon';
import { TextLink } from '../common/TextLink';

export function SameDayLinks({ sameDay, turnTo }: Leafing): ReactElement[] {
  return sameDay.map((other) => (
    <TextLink
      key={other.id}
      place="page"
      title={`Also that day: ${timingText(other, 'min')}`}
      icon={isCompleted(other) ? undefined : EARLY_END_ICON}
      iconAfter="chevron-right"
      onPress={() => turnTo(other)}
    />
  ));
}
