/** A session's date, over its time and length. */

import type { Session } from '@morning/rules';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useRecords';
import { dayText, startTimeText } from '../../text/dates';
import { joinParts, lengthText } from '../../text/wording';
import { PageTitle } from '../common/Page';

interface SessionTitleProps {
  session: Session;
}

export function SessionTitle({ session }: SessionTitleProps): ReactElement {
  return (
    <PageTitle
      title={dayText(session.localDate, useToday())}
      subtitle={joinParts([startTimeText(session), lengthText(session, 'minutes')])}
    />
  );
}
