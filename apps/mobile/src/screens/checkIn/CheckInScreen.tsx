/** Check-in: mood, activities and a note for the session that just ended. */

import { isBlankLog } from '@morning/rules';
import type { ReactElement } from 'react';
import { ActionBar } from '../../components/common/ActionBar';
import { Icon } from '../../components/common/Icon';
import { Notice } from '../../components/common/Notice';
import { PageTitle } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { LogForm } from '../../components/log/LogForm';
import { useCheckIn } from '../../hooks/useCheckIn';
import { useToday } from '../../hooks/useRecords';
import { todayYesterdayOrDate, startTimeText } from '../../text/dates';
import { joinParts } from '../../text/wording';

export function CheckInScreen(): ReactElement | null {
  const checkIn = useCheckIn();
  const today = useToday();
  if (!checkIn) return null;
  const { draft, streakDay, changeLog, save, skip, needsMood } = checkIn;
  const title = (
    <PageTitle
      emblem={<Icon name="white-balance-sunny" size="xl" />}
      title={`${draft.plannedMinutes} screen-free minutes`}
      subtitle={joinParts([
        `${todayYesterdayOrDate(draft.localDate, today)}, ${startTimeText(draft)}`,
        streakDay > 0 && `day ${streakDay} of your streak`,
      ])}
    />
  );
  const footer = (
    <ActionBar
      main={{ title: 'Save', onPress: save }}
      other={{ title: isBlankLog(draft) ? 'Skip' : 'Skip mood', onPress: skip }}
    >
      {needsMood && (
        <Notice message="Choose a mood to save. Skip keeps your activities and note without one." />
      )}
    </ActionBar>
  );
  return (
    <Screen key={draft.id} footer={footer}>
      <LogForm title={title} session={draft} log={draft} onChange={changeLog} isCheckIn />
    </Screen>
  );
}
