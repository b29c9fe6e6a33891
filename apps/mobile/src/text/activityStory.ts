/** How often an activity was done, and how it felt, in words. */

import {
  ACTIVITIES,
  entryOf,
  type ActivityCounts,
  type ActivityId,
  type ActivityMoods,
  type MoodSample,
} from '@morning/rules';
import { dateText } from './dates';
import { countText, joinParts } from './wording';

const DOING: Record<ActivityId, string> = {
  stretched: 'stretching',
  meditated: 'meditating',
  read: 'reading',
  walked: 'walking',
  breathed: 'breathing',
};

export function activityCountsText({ count, before }: ActivityCounts, outOf: number): string {
  return joinParts([
    `${count} of ${countText(outOf, 'session')}`,
    before !== null && `${before.count} in ${dateText(before.month, 'month')}`,
  ]);
}

export function activityMoodsText(moods: ActivityMoods, activity: ActivityId): string {
  const { withIt, withoutIt, standout } = moods;
  const { label } = entryOf(ACTIVITIES, activity);
  if (!withIt.percents || !withoutIt.percents) {
    const more = ({ moreNeeded }: MoodSample, side: string): string | false =>
      moreNeeded > 0 && `${countText(moreNeeded, 'more morning')} ${side}`;
    const needed = [
      more(withIt, `with ${label}`),
      more(withoutIt, `without ${withIt.percents ? label : 'it'}`),
    ];
    return `To compare, log your mood on ${joinParts(needed, ' and ')}.`;
  }
  const opening = `After ${DOING[activity]}`;
  if (!standout) return `${opening} your moods were much the same as on other mornings.`;
  const [own, other] = [withIt.percents[standout.id], withoutIt.percents[standout.id]];
  return `${opening} you felt ${standout.label.toLowerCase()} ${own}% of the time, against ${other}% without.`;
}
