/** The month's insights, one sentence each. Nothing shows until there is enough to go on. */

import { insightsOf, type Insight, type MonthFigures } from '@morning/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countText } from '../../text/wording';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon, type IconName } from '../common/Icon';
import { layout } from '../common/layout';

const KINDS: Record<Insight['kind'], { title: string; unit: string; icon: IconName }> = {
  mood: { title: 'Most common mood', unit: 'session', icon: 'emoticon-happy-outline' },
  weekday: { title: 'Best day of week', unit: 'morning', icon: 'calendar-outline' },
  activity: { title: 'Top activity', unit: 'session', icon: 'star-outline' },
};

function sentenceOf({ kind, leaders, count }: Insight): string {
  const { title, unit } = KINDS[kind];
  const each = leaders.length > 1 ? ' each' : '';
  return `${title}: ${leaders.join(' and ')}, with ${countText(count, unit)}${each}.`;
}

interface InsightListProps {
  figures: MonthFigures;
}

export function InsightList({ figures }: InsightListProps): ReactElement | null {
  const borderLeftColor = useTheme().accent;
  const insights = insightsOf(figures);
  if (insights.length === 0) return null;
  return (
    <View style={layout.stack}>
      <Heading>Insights</Heading>
      {insights.map((insight) => (
        <Card key={insight.kind} style={[layout.row, styles.card, { borderLeftColor }]}>
          <Icon name={KINDS[insight.kind].icon} />
          <AppText style={layout.fill}>{sentenceOf(insight)}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 4 },
});
