/** What became of the streak, and what is at stake, in words. */

import type { Day, StreakNews } from '@morning/rules';
import { dateText, todayYesterdayOrDate } from './dates';
import { joinParts, listText } from './wording';

const REASONS = {
  noFreezeLeft: 'There was no freeze left for',
  premiumEnded: 'Premium had ended before',
};

/** Empty when there is nothing to say. */
export function streakNewsText({ streak, frozen, unfrozen, outlook }: StreakNews): string {
  const hasList = frozen.length > 1;
  const named = (day: Day): string => dateText(day, hasList ? 'listed' : 'long');
  const outlooks = {
    canGrow: `A full session today makes it ${streak + 1}.`,
    startsAgain: 'A new streak starts with your next morning.',
    longest: 'You are on your longest streak.',
  };
  return joinParts(
    [
      frozen.length > 0 &&
        `${hasList ? 'Freezes' : 'A freeze'} covered ${listText(frozen.map(named))}.`,
      unfrozen !== null && `${REASONS[unfrozen.reason]} ${named(unfrozen.day)}.`,
      outlook !== null && outlooks[outlook],
    ],
    ' ',
  );
}

export function stakeText(streakDay: number | null, day: Day, today: Day): string {
  return streakDay === null
    ? `${todayYesterdayOrDate(day, today)} already counts towards your streak.`
    : `Reach zero for day ${streakDay} of your streak.`;
}
