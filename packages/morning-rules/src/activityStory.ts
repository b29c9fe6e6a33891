/** One activity in one month. These are counts, and claim no cause. */

import type { ActivityId, Mood } from './catalog';
import { shiftMonth } from './days';
import { listedSessions, sessionsOfMonth } from './history';
import { leadersOf, MIN_SAMPLE, tallyMoods, totalOf, type Tally } from './monthFigures';
import type { Month, Session } from './records.types';

export interface MoodComparison {
  mood: Mood;
  withIt: { count: number; outOf: number };
  withoutIt: { count: number; outOf: number };
}

export interface ActivityStory {
  count: number;
  countMonthBefore: number;
  /** Null until enough of the activity's sessions have a mood. */
  moods: Tally<Mood>[] | null;
  /** For its commonest mood, or two that tie. Empty until both sides have enough moods. */
  comparisons: MoodComparison[];
}

export function activityStory(
  history: readonly Session[],
  activity: ActivityId,
  month: Month,
): ActivityStory {
  const sessions = sessionsOfMonth(history, month);
  const monthBefore = sessionsOfMonth(history, shiftMonth(month, -1));
  const own = listedSessions(sessions, activity);
  const others = sessions.filter((session) => session.mood && !own.includes(session));
  const moods = tallyMoods(own);
  const outOf = totalOf(moods);
  const canCompare = outOf >= MIN_SAMPLE && others.length >= MIN_SAMPLE;
  return {
    count: own.length,
    countMonthBefore: listedSessions(monthBefore, activity).length,
    moods: outOf >= MIN_SAMPLE ? moods : null,
    comparisons: (canCompare ? leadersOf(moods) : []).map(({ item, count }) => ({
      mood: item,
      withIt: { count, outOf },
      withoutIt: {
        count: others.filter(({ mood }) => mood === item.id).length,
        outOf: others.length,
      },
    })),
  };
}
