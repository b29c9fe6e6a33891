/** All of Stats for the chosen month. */

import type { ActivityId } from '@morning/rules';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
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
  const [chosen, setChosen] = useState<{ activity: ActivityId | null; isByRow?: true }>();
  const activity = chosen?.activity ?? null;
  const page = useRef<ScrollView>(null);
  const cardTop = useRef(0);
  // Only once the card is there, or the page might be too short to scroll that far.
  useEffect(() => {
    if (chosen?.isByRow) page.current?.scrollTo({ y: cardTop.current, animated: false });
  }, [chosen]);
  const title = dateText(figures.month, 'monthAndYear');
  useChangeAnnouncement(title);
  return (
    <Page ref={page}>
      <View
        onLayout={({ nativeEvent }) => (cardTop.current = nativeEvent.layout.height)}
        style={layout.stack}
      >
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
        <ActivityFilter value={activity} onChange={(id) => setChosen({ activity: id })} />
        <Heatmap {...figures} activity={activity} />
      </View>
      {activity && <ActivityStoryCard activity={activity} figures={figures} />}
      <MonthTotals {...figures} />
      <MonthTallies {...figures} onPick={(id) => setChosen({ activity: id, isByRow: true })} />
      <InsightList figures={figures} />
    </Page>
  );
}
