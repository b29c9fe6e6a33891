/** One activity in plain counts: when it was last done, the month before, and its moods. */

import {
  MIN_SAMPLE,
  monthOf,
  shiftMonth,
  totalOf,
  type Activity,
  type Month,
} from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { countText, dateText, dayText } from '../../text/wording';
import { useToday } from '../../hooks/useRecords';
import { useActivityFigures } from '../../hooks/useStats';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface ActivityDetailsProps {
  activity: Activity;
  month: Month;
}

export function ActivityDetails({ activity, month }: ActivityDetailsProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { lastDone, countMonthBefore, moods } = useActivityFigures(activity.id, month);
  const cutoff = month < monthOf(today) ? ` by the end of ${dateText(month, 'month')}` : '';
  return (
    <View style={[styles.panel, { backgroundColor: useTheme().tint }]}>
      <AppText>{`Last done${cutoff}: ${lastDone ? dayText(lastDone, today) : 'not yet'}`}</AppText>
      <AppText>
        {`In ${dateText(shiftMonth(month, -1), 'month')}: ${countText(countMonthBefore, 'session')}`}
      </AppText>
      <AppText variant="small" tone="muted" style={styles.moods}>
        {moods
          ? 'Moods logged with it'
          : `Moods show once ${MIN_SAMPLE} of its sessions in the month have one.`}
      </AppText>
      {moods?.map(({ item, count }) => (
        <AppText key={item.id}>{`${item.label} ${count} of ${totalOf(moods)}`}</AppText>
      ))}
      <Button
        title={`See ${activity.label} in History`}
        variant="text"
        style={styles.link}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'History', params: { activity: activity.id } })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.md, padding: spacing.md, paddingBottom: 0, gap: spacing.xs },
  moods: { marginTop: spacing.xs },
  link: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});
