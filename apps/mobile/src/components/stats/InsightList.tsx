/** The month's insights, one sentence each. Nothing shows until there is enough to go on. */

import { insightsOf, type Insight, type MonthFigures } from '@morning/rules';
import type { ReactElement } from 'react';
import { countText } from '../../text/wording';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import type { IconName } from '../common/Icon';
import { IconLine } from '../common/IconLine';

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
  const insights = insightsOf(figures);
  if (insights.length === 0) return null;
  return (
    <Card>
      <Heading>Insights</Heading>
      {insights.map((insight) => (
        <IconLine key={insight.kind} icon={KINDS[insight.kind].icon} text={sentenceOf(insight)} />
      ))}
    </Card>
  );
}
