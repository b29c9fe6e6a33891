/** One session in History. */

import { activitiesIn, isCompleted, type Session } from '@morning/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { activitiesText, dateText, joinParts, lengthText, moodText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Tappable } from '../common/Tappable';

// More than two lines can hold. Laying out a whole long note would slow the list.
const PREVIEW = /^.{0,160}/su;
const INVITATION = 'Add activities';

interface SessionRowProps {
  session: Session;
  onOpen: (id: string) => void;
}

export const SessionRow = memo(function SessionRow({
  session,
  onOpen,
}: SessionRowProps): ReactElement {
  const { id, localDate, activities, note } = session;
  const isInvited = isCompleted(session) && activities.length === 0;
  const preview = PREVIEW.exec(note.trim())?.[0] ?? '';
  const spoken = [
    dateText(localDate, 'full'),
    lengthText(session, 'minutes'),
    moodText(session),
    isInvited ? INVITATION : activitiesText(activities),
  ];
  return (
    <Tappable
      role="button"
      testID="session-row"
      label={joinParts(spoken, ', ')}
      accessibilityHint={preview}
      onPress={() => onOpen(id)}
      style={[useCardStyle(), styles.row]}
    >
      <View style={layout.spread}>
        <AppText variant="strong">{dateText(localDate, 'short')}</AppText>
        <View style={layout.row}>
          {activitiesIn(activities).map(({ icon }) => (
            <Icon key={icon} name={icon} size="sm" />
          ))}
        </View>
      </View>
      <AppText variant="small" tone="muted">
        {joinParts([lengthText(session, 'min'), moodText(session)])}
      </AppText>
      {preview !== '' && (
        <AppText variant="small" numberOfLines={2}>
          {preview}
        </AppText>
      )}
      {isInvited && (
        <AppText variant="smallLabel" tone="accent">
          {INVITATION}
        </AppText>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { marginTop: spacing.md, paddingVertical: spacing.lg, gap: spacing.xs },
});
