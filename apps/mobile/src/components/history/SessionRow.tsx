/** One session in History. */

import {
  activitiesIn,
  entryOf,
  isCompleted,
  MOODS,
  offersAddActivities,
  type ActivityId,
  type Session,
} from '@morning/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET, spacing } from '../../constants/theme';
import { useOpenSession } from '../../hooks/useOpenSession';
import { dateText, startTimeText } from '../../text/dates';
import {
  activitiesText,
  ADD_ACTIVITIES,
  joinParts,
  lengthText,
  moodText,
  timingText,
} from '../../text/wording';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { TouchArea } from '../common/GuardedPressable';
import { EARLY_END_ICON, Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Tappable } from '../common/Tappable';

// More than two lines can hold. Laying out a whole long note would slow the list.
const PREVIEW = /^.{0,160}/su;

interface SessionRowProps {
  session: Session;
  /** History's filter. */
  activity: ActivityId | null;
}

function Facts({ session }: Pick<SessionRowProps, 'session'>): ReactElement {
  const mood = session.mood && entryOf(MOODS, session.mood);
  const timing = timingText(session, 'min');
  return (
    <View style={styles.facts}>
      <View style={[layout.tightRow, layout.shrink]}>
        {!isCompleted(session) && <Icon name={EARLY_END_ICON} size="xs" tone="muted" />}
        <AppText variant="small" tone="muted" style={layout.shrink}>
          {mood ? `${timing} ·` : timing}
        </AppText>
      </View>
      {mood && (
        <View style={layout.tightRow}>
          <Icon name={mood.icon} size="xs" />
          <AppText variant="small">{mood.label}</AppText>
        </View>
      )}
    </View>
  );
}

export const SessionRow = memo(function SessionRow({
  session,
  activity,
}: SessionRowProps): ReactElement {
  const { openPage, openForm } = useOpenSession();
  const { localDate, activities, note } = session;
  const preview = PREVIEW.exec(note.trim().replace(/\n\s+/g, '\n'))?.[0] ?? '';
  const spoken = [
    dateText(localDate, 'full'),
    lengthText(session, 'minutes'),
    moodText(session),
    activitiesText(activities),
  ];
  return (
    <Tappable
      role="button"
      testID="session-row"
      label={joinParts(spoken, ', ')}
      accessibilityHint={joinParts([`From ${startTimeText(session)}`, preview], '. ')}
      onPress={() => openPage(session, activity)}
      style={[useCardStyle(), styles.row]}
    >
      <View style={layout.spread}>
        <AppText variant="strong">{dateText(localDate, 'short')}</AppText>
        {offersAddActivities([session]) ? (
          <TouchArea onPress={() => openForm(session)} style={styles.invitation}>
            <AppText variant="smallLabel" tone="accent">
              {ADD_ACTIVITIES}
            </AppText>
          </TouchArea>
        ) : (
          <View style={layout.wrap}>
            {activitiesIn(activities).map(({ id, icon }) => (
              <Icon key={id} name={icon} tone={id} />
            ))}
          </View>
        )}
      </View>
      <Facts session={session} />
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
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, pointerEvents: 'none' },
  // Room for a thumb that adds nothing to the row's height.
  invitation: { minHeight: MIN_TARGET, paddingVertical: spacing.md, marginVertical: -spacing.md },
});
