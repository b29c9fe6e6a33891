/** One session in History. */

import { activitiesIn, isCompleted, type Session } from '@morning/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useOpenSession } from '../../hooks/useSessionDetail';
import { dateText, startTimeText } from '../../text/dates';
import {
  activitiesText,
  ADD_ACTIVITIES,
  joinParts,
  lengthText,
  moodText,
} from '../../text/wording';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Tappable } from '../common/Tappable';

// More than two lines can hold. Laying out a whole long note would slow the list.
const PREVIEW = /^.{0,160}/su;

interface SessionRowProps {
  session: Session;
}

export const SessionRow = memo(function SessionRow({ session }: SessionRowProps): ReactElement {
  const open = useOpenSession();
  const { localDate, activities, note } = session;
  const isInvited = isCompleted(session) && activities.length === 0;
  const preview = PREVIEW.exec(note.trim().replace(/\n\s+/g, '\n'))?.[0] ?? '';
  const startTime = startTimeText(session);
  const spoken = [
    dateText(localDate, 'full'),
    lengthText(session, 'minutes'),
    moodText(session),
    isInvited ? ADD_ACTIVITIES : activitiesText(activities),
  ];
  return (
    <Tappable
      role="button"
      testID="session-row"
      label={joinParts(spoken, ', ')}
      accessibilityHint={joinParts([`From ${startTime}`, preview], '. ')}
      onPress={() => open(session)}
      style={[useCardStyle(), styles.row]}
    >
      <View style={layout.spread}>
        <AppText variant="strong">{dateText(localDate, 'short')}</AppText>
        <View style={layout.wrap}>
          {activitiesIn(activities).map(({ id, icon }) => (
            <Icon key={id} name={icon} tone={id} />
          ))}
        </View>
        {isInvited && (
          <AppText variant="smallLabel" tone="accent">
            {ADD_ACTIVITIES}
          </AppText>
        )}
      </View>
      <AppText variant="small" tone="muted">
        {joinParts([startTime, lengthText(session, 'min'), moodText(session)])}
      </AppText>
      {preview !== '' && (
        <AppText variant="small" numberOfLines={2}>
          {preview}
        </AppText>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm, paddingVertical: spacing.md, gap: 2 },
});
