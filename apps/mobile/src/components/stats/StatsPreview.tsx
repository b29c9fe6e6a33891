/** What a free user sees of Stats: blurred sample figures, never their own, and Unlock. */

import { daysOfMonth, monthFigures, newSession, type Session } from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { MonthOverview } from './MonthOverview';

const SAMPLE_MONTH = '2026-06';
// A character a day: completed, abandoned or none.
const SAMPLE_DAYS = 'cccc.c.ccacc..ccccc.cc.ccacc.c';

const SAMPLE_SESSIONS = daysOfMonth(SAMPLE_MONTH).flatMap((today, index): Session[] => {
  if (SAMPLE_DAYS[index] === '.') return [];
  const session = newSession({ id: today, plannedMinutes: 60, soundId: null }, { now: 0, today });
  return [{ ...session, status: SAMPLE_DAYS[index] === 'c' ? 'completed' : 'abandoned' }];
});

export function StatsPreview(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <Heading>See your month at a glance</Heading>
        <AppText tone="muted">
          Premium adds a monthly heatmap, totals, insights, and the moods that go with each
          activity. The figures below are a sample.
        </AppText>
        <Button title="Unlock" onPress={() => navigation.navigate('Paywall')} />
      </Card>
      <View aria-hidden style={styles.sample}>
        <MonthOverview
          figures={monthFigures(SAMPLE_SESSIONS, SAMPLE_MONTH, `${SAMPLE_MONTH}-30`)}
        />
        <BlurView intensity={30} tint="light" style={StyleSheet.absoluteFill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sample: { gap: spacing.md, borderRadius: radius.lg, overflow: 'hidden' },
});
