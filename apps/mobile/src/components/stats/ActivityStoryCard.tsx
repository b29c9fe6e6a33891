/** One activity: its count this month and last, and the moods that have ever come with it. */

import { ACTIVITIES, entryOf, type ActivityId, type MonthFigures } from '@morning/rules';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabRoutes } from '../../constants/routes.types';
import { spacing } from '../../constants/theme';
import { useActivityStory } from '../../hooks/useStats';
import { activityCountsText, activityMoodsText } from '../../text/activityStory';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Divided } from '../common/Divided';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { TextLink } from '../common/TextLink';
import { MoodBars } from './MoodBars';

interface ActivityStoryCardProps {
  activity: ActivityId;
  figures: MonthFigures;
}

export function ActivityStoryCard({ activity, figures }: ActivityStoryCardProps): ReactElement {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const { month, listed } = figures;
  const { icon, label } = entryOf(ACTIVITIES, activity);
  const { counts, moods, isInHistory } = useActivityStory(activity, month);
  return (
    <Divided style={useCardStyle()}>
      <View style={[layout.row, styles.part]}>
        <Icon name={icon} size="lg" tone={activity} />
        <View style={layout.fill}>
          <Heading>{label}</Heading>
          <AppText variant="small" tone="muted">
            {activityCountsText(counts, listed)}
          </AppText>
        </View>
      </View>
      <View style={styles.part}>
        <View>
          <AppText variant="smallLabel" tone="muted">
            Across all mornings with a mood
          </AppText>
          <AppText>{activityMoodsText(moods, activity)}</AppText>
        </View>
        <MoodBars moods={moods} activity={activity} />
        {isInHistory && (
          <TextLink
            place="page"
            title={`See ${label} in History`}
            iconAfter="chevron-right"
            onPress={() => navigation.navigate('History', { activity, month })}
            style={styles.link}
          />
        )}
      </View>
    </Divided>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: spacing.md, gap: spacing.md },
  link: { marginVertical: -spacing.sm },
});
