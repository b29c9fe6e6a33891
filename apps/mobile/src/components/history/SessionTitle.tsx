/** A session's date, over its time and length. */

import { isCompleted, type Session } from '@morning/rules';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useRecords';
import { dateWithYearIfOther } from '../../text/dates';
import { timingText } from '../../text/wording';
import { EARLY_END_ICON, Icon } from '../common/Icon';
import { PageTitle } from '../common/Page';

interface SessionTitleProps {
  session: Session;
}

export function SessionTitle({ session }: SessionTitleProps): ReactElement {
  return (
    <PageTitle
      emblem={!isCompleted(session) && <Icon name={EARLY_END_ICON} size="lg" tone="muted" />}
      title={dateWithYearIfOther(session.localDate, 'long', useToday())}
      subtitle={timingText(session, 'minutes')}
    />
  );
}
