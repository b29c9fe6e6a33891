/** The up to three things worth saying about a month. */

import { weekdayOf } from './days';
import { leadersOf, MIN_SAMPLE, totalOf, type MonthFigures, type Tally } from './monthFigures';

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

export interface Insight {
  kind: 'mood' | 'weekday' | 'activity';
  /** One name, or two that tie. */
  leaders: string[];
  count: number;
}

function insightFrom(kind: Insight['kind'], tallies: readonly Tally<{ label: string }>[]): Insight {
  const leaders = leadersOf(tallies);
  return { kind, leaders: leaders.map(({ item }) => item.label), count: leaders[0]?.count ?? 0 };
}

export function insightsOf({ days, moods, activities, withActivities }: MonthFigures): Insight[] {
  const counted = days.filter(({ state }) => state === 'complete').map(({ day }) => weekdayOf(day));
  const weekdays = WEEKDAYS.map((label, weekday) => ({
    item: { label },
    count: counted.filter((other) => other === weekday).length,
  }));

  const insights: Insight[] = [];
  if (totalOf(moods) >= MIN_SAMPLE) insights.push(insightFrom('mood', moods));
  if (counted.length >= MIN_SAMPLE) insights.push(insightFrom('weekday', weekdays));
  if (withActivities >= MIN_SAMPLE) insights.push(insightFrom('activity', activities));
  return insights.filter(({ leaders }) => leaders.length > 0);
}
