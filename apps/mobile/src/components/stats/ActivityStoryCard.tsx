/** One activity in plain counts: this month and last, and the moods that came with it. */

import {
  ACTIVITIES,
  activityStory,
  entryOf,
  MIN_SAMPLE,
  shiftMonth,
  totalOf,
  type ActivityId,
  type MonthFigures,
} from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSessions } from '../../hooks/useRecords';
import { dateText } from '../../text/dates';
import { countText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { TallyBar } from './TallyBar';

interface ActivityStoryCardProps {
  activity: ActivityId;
  figures: MonthFigures;
}

export function ActivityStoryCard({ activity, figures }: ActivityStoryCardProps): ReactElement {
  const navigation = useNavigation();
  const { month, listed } = figures;
  const { icon, label } = entryOf(ACTIVITIES, activity);
  const { count, countMonthBefore, moods, comparisons } = activityStory(
    useSessions(),
    activity,
    month,
  );
  const monthBefore = dateText(shiftMonth(month, -1), 'month');
  return (
    <Card>
      <View style={layout.row}>
        <Icon name={icon} size="lg" tone={activity} />
        <View style={layout.fill}>
          <Heading>{label}</Heading>
          <AppText variant="small" tone="muted">
            {`${count} of ${countText(listed, 'session')} · ${countMonthBefore} in ${monthBefore}`}
          </AppText>
        </View>
      </View>
      {comparisons.map(({ mood, withIt, withoutIt }) => (
        <AppText key={mood.id}>
          {`With ${label}: ${mood.label} ${withIt.count} of ${withIt.outOf} times.\nWithout it: ${withoutIt.count} of ${withoutIt.outOf}.`}
        </AppText>
      ))}
      {moods?.map((tally) => (
        <TallyBar key={tally.item.id} {...tally} outOf={totalOf(moods)} barTone={activity} />
      )) ?? (
        <AppText variant="small" tone="muted">
          {`Its moods show once ${MIN_SAMPLE} of its sessions in the month have one.`}
        </AppText>
      )}
      {count > 0 && (
        <Button
          title={`See ${label} in History`}
          icon="chevron-right"
          variant="text"
          style={styles.link}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'History', params: { activity, month } })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row-reverse',
    justifyContent: 'flex-end',
    paddingHorizontal: 0,
    marginVertical: -spacing.sm,
  },
});
