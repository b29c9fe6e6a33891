/** What a free user sees of Stats: blurred sample figures, never their own, and Unlock. */

import { daysOfMonth, type DayState, type DaySummary } from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Page, PageTitle } from '../common/Page';
import { Heatmap } from './Heatmap';
import { MonthTotals } from './MonthTotals';

const SAMPLE_MONTH = '2026-06';
// A character a day.
const SAMPLE_DAYS = 'cccc.c.ccacc..ccccc.cc.ccacc.c';
const STATES: Record<string, DayState> = { c: 'complete', a: 'partial' };

function sampleDay(day: string, index: number): DaySummary {
  const state = STATES[SAMPLE_DAYS.charAt(index)] ?? 'empty';
  return { day, state, minutes: 0, activities: [], sessions: [] };
}

export function StatsPreview(): ReactElement {
  const navigation = useNavigation();
  const days = daysOfMonth(SAMPLE_MONTH).map(sampleDay);
  return (
    <Page>
      <PageTitle title="Stats" />
      <Card>
        <Heading>See your month at a glance</Heading>
        <AppText tone="muted">
          Premium adds a monthly heatmap, totals, insights, and the moods that go with each
          activity. The figures below are a sample.
        </AppText>
        <Button title="Unlock" onPress={() => navigation.navigate('Paywall')} />
      </Card>
      <View aria-hidden style={styles.sample}>
        <Heatmap month={SAMPLE_MONTH} days={days} activity={null} />
        <MonthTotals completed={21} minutes={21 * 60} completionPercent={91} />
        {/* Without the method, Android draws only a tint. */}
        <BlurView
          intensity={30}
          tint="light"
          experimentalBlurMethod="dimezisBlurView"
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  sample: { gap: spacing.md, borderRadius: radius.lg, overflow: 'hidden' },
});
