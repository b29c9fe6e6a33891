/** How often an activity was done, and how it felt, in words. */

import type { ActivityCounts, ActivityId, ActivityMoods, MoodSample } from '@morning/rules';
import { dateText } from './dates';
import { countText, joinParts } from './wording';

export const DOING: Record<ActivityId, string> = {
  stretched: 'stretching',
  meditated: 'meditating',
  read: 'reading',
  walked: 'walking',
  breathed: 'breathing',
};

export function activityCountsText({ count, before }: ActivityCounts, outOf: number): string {
  return joinParts([
    outOf > 0 && `${count} of ${countText(outOf, 'session')}`,
    before !== null && `${before.count} in ${dateText(before.month, 'month')}`,
  ]);
}

export function activityMoodsText(moods: ActivityMoods, activity: ActivityId): string {
  const { withIt, withoutIt, standout } = moods;
  const doing = DOING[activity];
  if (!withIt.percents || !withoutIt.percents) {
    const more = ({ moreNeeded }: MoodSample, side: string): string | false =>
      moreNeeded > 0 && `${countText(moreNeeded, 'more morning')} ${side} ${doing}`;
    const needed = joinParts([more(withIt, 'with'), more(withoutIt, 'without')], ' and ');
    return `A comparison appears after ${needed}.`;
  }
  if (!standout) return `So far, no mood clearly goes with ${doing}.`;
  const [own, other] = [withIt.percents[standout.id], withoutIt.percents[standout.id]];
  return `After ${doing} you felt ${standout.label.toLowerCase()} ${own}% of the time, against ${other}% without.`;
}
