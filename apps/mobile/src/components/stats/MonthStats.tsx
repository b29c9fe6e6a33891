/** All of Stats for the chosen month. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dateText } from '../../text/wording';
import { useStats } from '../../hooks/useStats';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { layout } from '../common/layout';
import { ActivityCard } from './ActivityCard';
import { InsightList } from './InsightList';
import { MonthOverview } from './MonthOverview';
import { MoodCard } from './MoodCard';

export function MonthStats(): ReactElement {
  const { figures, hasLaterMonth, step } = useStats();
  const stepper = (
    <View style={layout.row}>
      <IconButton icon="chevron-back" label="Previous month" onPress={() => step(-1)} />
      <AppText
        variant="heading"
        role="heading"
        aria-level={2}
        aria-live="polite"
        centered
        maxFontSizeMultiplier={1.5}
        style={layout.fill}
      >
        {dateText(figures.month, 'monthAndYear')}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={!hasLaterMonth}
        onPress={() => step(1)}
      />
    </View>
  );
  return (
    <>
      <MonthOverview figures={figures} header={stepper} />
      <ActivityCard figures={figures} />
      <MoodCard moods={figures.moods} />
      <InsightList figures={figures} />
    </>
  );
}
