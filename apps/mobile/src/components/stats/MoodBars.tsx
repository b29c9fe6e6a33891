/** Each mood's share with an activity, over its share without, and the sessions behind each. */

import { MOODS, type ActivityId, type ActivityMoods, type Mood, type MoodId } from '@morning/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { DOING } from '../../text/activityStory';
import { countText } from '../../text/wording';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { ProgressBar } from '../common/ProgressBar';

const MOST_TEXT_GROWTH = 1.3;

interface MoodBarsProps {
  moods: ActivityMoods;
  activity: ActivityId;
}

interface Side {
  name: 'with' | 'without';
  tone: Tone;
  legend: string;
  percents: Record<MoodId, number>;
}

function MoodRow({ mood, sides }: { mood: Mood; sides: readonly Side[] }): ReactElement {
  const spoken = sides.map(({ name, percents }) => `${percents[mood.id]}% ${name} it`).join(', ');
  return (
    <View accessible role="group" aria-label={`${mood.label}: ${spoken}`} style={layout.spread}>
      <View style={layout.snugRow}>
        <Icon name={mood.icon} size="sm" />
        <AppText variant="smallLabel">{mood.label}</AppText>
      </View>
      <View style={styles.pair}>
        {sides.map(({ name, tone, percents }) => (
          <View key={name} style={layout.tightRow}>
            <ProgressBar
              count={percents[mood.id]}
              outOf={100}
              tone={tone}
              style={[layout.fill, styles[name]]}
            />
            <AppText
              variant="tiny"
              tone="muted"
              maxFontSizeMultiplier={MOST_TEXT_GROWTH}
              style={styles.percent}
            >
              {`${percents[mood.id]}%`}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export const MoodBars = memo(function MoodBars({
  moods: { withIt, withoutIt },
  activity,
}: MoodBarsProps): ReactElement | null {
  const theme = useTheme();
  if (!withIt.percents) return null;
  const legend = `${countText(withIt.sessions, 'session')} with ${DOING[activity]}`;
  const sides: Side[] = [{ name: 'with', tone: activity, legend, percents: withIt.percents }];
  if (withoutIt.percents) {
    const { sessions, percents } = withoutIt;
    sides.push({ name: 'without', tone: 'muted', legend: `${sessions} without`, percents });
  }
  return (
    <>
      {MOODS.map((mood) => (
        <MoodRow key={mood.id} mood={mood} sides={sides} />
      ))}
      <View accessible style={styles.legend}>
        {sides.map((side) => (
          <View key={side.name} style={[layout.tightRow, layout.shrink]}>
            <View style={[styles.dot, styles[side.name], { backgroundColor: theme[side.tone] }]} />
            <AppText variant="tiny" tone="muted" style={layout.shrink}>
              {side.legend}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  // One width, so that all the bars share a scale. Large text pushes them under their mood.
  pair: { width: '60%', marginLeft: 'auto' },
  with: { opacity: 1 },
  without: { opacity: 0.7 },
  percent: { width: 44, textAlign: 'right' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
