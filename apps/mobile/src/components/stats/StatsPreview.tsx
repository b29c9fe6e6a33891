/** What a free user sees of Stats: blurred sample figures, never their own, and Unlock. */

import {
  daysOfMonth,
  monthFigures,
  newSession,
  type MonthFigures,
  type Session,
} from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { PageTitle } from '../common/Page';
import { Heatmap } from './Heatmap';
import { MonthTotals } from './MonthTotals';

const SAMPLE_MONTH = '2026-06';
// A character a day: completed, abandoned or none.
const SAMPLE_DAYS = 'cccc.c.ccacc..ccccc.cc.ccacc.c';

function sampleFigures(): MonthFigures {
  const moment = { now: 0, today: `${SAMPLE_MONTH}-30`, utcOffsetMinutes: 0 };
  const sessions = daysOfMonth(SAMPLE_MONTH).flatMap((localDate, index): Session[] => {
    if (SAMPLE_DAYS[index] === '.') return [];
    const session = newSession({ id: localDate, plannedMinutes: 60, soundId: null }, moment);
    return [
      { ...session, localDate, status: SAMPLE_DAYS[index] === 'c' ? 'completed' : 'abandoned' },
    ];
  });
  return monthFigures({ sessions, freezes: [] }, SAMPLE_MONTH, moment);
}

export function StatsPreview(): ReactElement {
  const navigation = useNavigation();
  const figures = sampleFigures();
  return (
    <>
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
        {/* With no session behind it, a day is not a button. */}
        <Heatmap
          figures={{
            ...figures,
            days: figures.days.map((day) => ({ ...day, sessions: [] })),
          }}
          activity={null}
        />
        <MonthTotals {...figures} />
        {/* Without the method, Android draws only a tint. */}
        <BlurView
          intensity={30}
          tint="light"
          experimentalBlurMethod="dimezisBlurView"
          style={StyleSheet.absoluteFill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sample: { gap: spacing.md, borderRadius: radius.lg, overflow: 'hidden' },
});
