/** Today's morning, once there is one. It opens the session. */

import { isCompleted, offersAddActivities, sessionToOpen, type DaySummary } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useOpenSession } from '../../hooks/useOpenSession';
import {
  activitiesText,
  ADD_ACTIVITIES,
  countText,
  joinParts,
  lengthText,
  moodText,
} from '../../text/wording';
import { ActivityChips } from '../common/ActivityChips';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { EARLY_END_ICON, Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { TextLink } from '../common/TextLink';

export function TodayCard({ sessions, minutes, activities }: DaySummary): ReactElement | null {
  const { openPage, openForm } = useOpenSession();
  const cardStyle = useCardStyle();
  const session = sessionToOpen(sessions, null);
  if (!session) return null;
  const isDone = isCompleted(session);
  const title = isDone ? 'Today is done' : lengthText(session, 'min');
  const details = joinParts([
    isDone && `${minutes} min`,
    // A mood belongs to one session, and the card sums them all.
    sessions.length > 1 ? countText(sessions.length, 'session') : moodText(session),
  ]);
  return (
    <View style={cardStyle}>
      <Tappable
        role="button"
        label={joinParts([title, details, activitiesText(activities)], ', ')}
        onPress={() => openPage(session, null)}
        style={[layout.stack, styles.day]}
      >
        <View style={layout.snugRow}>
          <Icon name={isDone ? 'check-circle' : EARLY_END_ICON} size="lg" />
          <View style={[layout.fill, layout.spread]}>
            <AppText variant="heading" style={layout.shrink}>
              {title}
            </AppText>
            {details !== '' && (
              <AppText variant="small" tone="muted" style={layout.shrink}>
                {details}
              </AppText>
            )}
          </View>
          <Icon name="chevron-right" tone="muted" />
        </View>
        {activities.length > 0 && <ActivityChips ids={activities} />}
      </Tappable>
      {offersAddActivities(sessions) && (
        <TextLink
          place="page"
          title={ADD_ACTIVITIES}
          onPress={() => openForm(session)}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.md },
  add: { alignSelf: 'flex-start', marginTop: -spacing.md },
});
