/** The up to three things worth saying about a month. */

import { weekdayOf } from './days';
import { MIN_SAMPLE, totalOf, type MonthFigures, type Tally } from './monthFigures';

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

const MIN_BEST_WEEKDAY_COUNT = 2;
const MAX_TIED_LEADERS = 2;

export interface Insight {
  kind: 'mood' | 'weekday' | 'activity';
  /** One name, or two that tie. */
  leaders: string[];
  count: number;
}

function leadersOf(kind: Insight['kind'], tallies: readonly Tally<{ label: string }>[]): Insight {
  const count = Math.max(...tallies.map((tally) => tally.count));
  const leaders = tallies.filter((tally) => tally.count === count).map(({ item }) => item.label);
  return { kind, leaders, count };
}

export function insightsOf({ days, moods, activities, withActivities }: MonthFigures): Insight[] {
  const counted = days.filter(({ shade }) => shade === 'complete').map(({ day }) => weekdayOf(day));
  const bestDay = leadersOf(
    'weekday',
    WEEKDAYS.map((label, weekday) => ({
      item: { label },
      count: counted.filter((other) => other === weekday).length,
    })),
  );

  const insights: Insight[] = [];
  if (totalOf(moods) >= MIN_SAMPLE) insights.push(leadersOf('mood', moods));
  if (counted.length >= MIN_SAMPLE && bestDay.count >= MIN_BEST_WEEKDAY_COUNT)
    insights.push(bestDay);
  if (withActivities >= MIN_SAMPLE) insights.push(leadersOf('activity', activities));
  return insights.filter(({ leaders }) => leaders.length <= MAX_TIED_LEADERS);
}
