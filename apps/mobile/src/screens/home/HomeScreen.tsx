/** Home: start a morning, and see how the mornings are going. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Heading } from '../../components/common/Heading';
import { Page, PageTitle } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { ReadNotices } from '../../components/home/ReadNotices';
import { SevenDayChart } from '../../components/home/SevenDayChart';
import { StartCard } from '../../components/home/StartCard';
import { StreakCard } from '../../components/home/StreakCard';
import { TodayCard } from '../../components/home/TodayCard';
import { spacing } from '../../constants/theme';
import { useProgress } from '../../hooks/useHome';
import { useToday } from '../../hooks/useRecords';
import { dateText } from '../../text/dates';

export function HomeScreen(): ReactElement {
  const { hasCompleted, hasActivities, week, days } = useProgress();
  const today = useToday();
  const summary = days.find(({ day }) => day === today);
  const isDone = summary?.state === 'complete';
  // The key lets it keep the chosen length when midnight moves it to the top.
  const startCard = <StartCard key="start" isMainAction={!isDone} />;
  return (
    <Screen hasGradient>
      <Page>
        <PageTitle title="Your morning" subtitle={dateText(today, 'long')} />
        {!hasCompleted && (
          <AppText>
            Keep your first hour screen-free. Start the timer, put the phone down, and stretch, read
            or simply rest.
          </AppText>
        )}
        {summary && <TodayCard {...summary} />}
        {!isDone && startCard}
        <ReadNotices />
        <StreakCard week={week} />
        <Card>
          <Heading>Last 7 days</Heading>
          {!hasCompleted && (
            <AppText tone="muted" centered style={styles.emptyLine}>
              Your first morning starts here.
            </AppText>
          )}
          <SevenDayChart days={days} hasActivities={hasActivities} />
        </Card>
        {isDone && startCard}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyLine: { paddingVertical: spacing.lg },
});
