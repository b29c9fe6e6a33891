/** All of Stats for the chosen month. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useChosenActivity } from '../../hooks/useChosenActivity';
import { useStats } from '../../hooks/useStats';
import { dateText } from '../../text/dates';
import { ActivityFilter } from '../common/ActivityFilter';
import { Title } from '../common/Heading';
import { IconButton } from '../common/IconButton';
import { layout } from '../common/layout';
import { Page } from '../common/Page';
import { ActivityStoryCard } from './ActivityStoryCard';
import { Heatmap } from './Heatmap';
import { InsightList } from './InsightList';
import { MonthTallies } from './MonthTallies';
import { MonthTotals } from './MonthTotals';

export function MonthStats(): ReactElement {
  const { figures, hasEarlierMonth, hasLaterMonth, step } = useStats();
  const { activity, choose, reveal, page, onLayoutAboveCard } = useChosenActivity();
  const title = dateText(figures.month, 'monthAndYear');
  useChangeAnnouncement(title);
  return (
    <Page ref={page}>
      <View onLayout={onLayoutAboveCard} style={layout.stack}>
        <View style={layout.tightRow}>
          <IconButton
            icon="chevron-left"
            label="Previous month"
            disabled={!hasEarlierMonth}
            onPress={() => step(-1)}
          />
          <View aria-live="polite" collapsable={false} style={layout.fill}>
            <Title centered>{title}</Title>
          </View>
          <IconButton
            icon="chevron-right"
            label="Next month"
            disabled={!hasLaterMonth}
            onPress={() => step(1)}
          />
        </View>
        <ActivityFilter value={activity} onChange={choose} />
        <Heatmap {...figures} activity={activity} />
      </View>
      {activity && <ActivityStoryCard activity={activity} figures={figures} />}
      <MonthTotals {...figures} />
      <MonthTallies {...figures} onPick={reveal} />
      <InsightList figures={figures} />
    </Page>
  );
}
