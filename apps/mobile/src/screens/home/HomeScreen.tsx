/** Home: start a morning, and see how the mornings are going. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FigureCard } from '../../components/common/FigureCard';
import { Heading } from '../../components/common/Heading';
import { layout } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { FreezeNews } from '../../components/home/FreezeNews';
import { ReadNotices } from '../../components/home/ReadNotices';
import { SevenDayChart } from '../../components/home/SevenDayChart';
import { StartCard } from '../../components/home/StartCard';
import { WeekCard } from '../../components/home/WeekCard';
import { dateText } from '../../text/wording';
import { useProgress } from '../../hooks/useHome';
import { useToday } from '../../hooks/useRecords';

function ProgressCards(): ReactElement {
  const { isEmpty, streak, bestStreak, week, chart } = useProgress();
  return (
    <>
      <View style={layout.wrap}>
        <FigureCard label="Current streak" value={streak} />
        <FigureCard label="Best streak" value={bestStreak} />
      </View>
      <WeekCard {...week} />
      <Card>
        <Heading>Last 7 days</Heading>
        <SevenDayChart days={chart} />
        {isEmpty && (
          <AppText tone="muted" centered>
            Your first morning starts here.
          </AppText>
        )}
      </Card>
    </>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <Screen hasGradient>
      <Page title="Your morning" subtitle={dateText(useToday(), 'long')}>
        <StartCard />
        <ReadNotices />
        <FreezeNews />
        <ProgressCards />
      </Page>
    </Screen>
  );
}
