/** Today's morning, once there is one. It opens the session. */

import { isCompleted, type DaySummary, type Session } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useOpenSession } from '../../hooks/useSessionDetail';
import {
  activitiesText,
  ADD_ACTIVITIES,
  joinParts,
  lengthText,
  moodText,
} from '../../text/wording';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { ActivityChips } from '../common/Chip';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Tappable } from '../common/Tappable';

interface TodayCardProps extends Pick<DaySummary, 'minutes' | 'activities'> {
  session: Session;
}

export function TodayCard({ session, minutes, activities }: TodayCardProps): ReactElement {
  const open = useOpenSession();
  const isDone = isCompleted(session);
  const title = isDone ? 'Today is done' : lengthText(session, 'min');
  const details = joinParts([isDone && `${minutes} min`, moodText(session)]);
  return (
    <Tappable
      role="button"
      label={joinParts([title, details, activitiesText(activities) || ADD_ACTIVITIES], ', ')}
      onPress={() => open(session)}
      style={[useCardStyle(), layout.stack, styles.card]}
    >
      <View style={[layout.row, styles.head]}>
        <Icon name={isDone ? 'check-circle' : 'circle-half-full'} size="lg" />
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
      {activities.length > 0 ? (
        <ActivityChips ids={activities} />
      ) : (
        <AppText variant="smallLabel" tone="accent">
          {ADD_ACTIVITIES}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  head: { gap: spacing.sm },
});
