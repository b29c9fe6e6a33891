/** All of Stats for the chosen month. */

import type { ActivityId } from '@morning/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useStats } from '../../hooks/useStats';
import { dateText } from '../../text/dates';
import { ActivityFilter } from '../common/ActivityFilter';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { layout } from '../common/layout';
import { ActivityStoryCard } from './ActivityStoryCard';
import { Heatmap } from './Heatmap';
import { InsightList } from './InsightList';
import { MonthTallies } from './MonthTallies';
import { MonthTotals } from './MonthTotals';

export function MonthStats(): ReactElement {
  const { figures, hasEarlierMonth, hasLaterMonth, step } = useStats();
  const [activity, setActivity] = useState<ActivityId | null>(null);
  const title = dateText(figures.month, 'monthAndYear');
  useChangeAnnouncement(title);
  return (
    <>
      <View>
        <View style={layout.tightRow}>
          <IconButton
            icon="chevron-left"
            label="Previous month"
            disabled={!hasEarlierMonth}
            onPress={() => step(-1)}
          />
          <View aria-live="polite" collapsable={false} style={layout.fill}>
            <AppText
              variant="title"
              role="heading"
              aria-level={1}
              centered
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            label="Next month"
            disabled={!hasLaterMonth}
            onPress={() => step(1)}
          />
        </View>
        <ActivityFilter value={activity} onChange={setActivity} />
      </View>
      <Heatmap figures={figures} activity={activity} />
      {activity && <ActivityStoryCard activity={activity} figures={figures} />}
      <MonthTotals {...figures} />
      <MonthTallies {...figures} />
      <InsightList figures={figures} />
    </>
  );
}
