/** One activity: how often in a month, and the moods that came with it. Neither claims a cause. */

import { MOODS, type ActivityId, type Mood, type MoodId } from './catalog';
import { shiftMonth } from './days';
import { countsInFigures, listedSessions, sessionsOfMonth } from './history';
import { MIN_SAMPLE, monthRange } from './monthFigures';
import type { Moment, Month, Session } from './records.types';

const MIN_POINTS_APART = 10;

export interface ActivityCounts {
  count: number;
  /** Null if the month before is from before the first session. */
  before: { month: Month; count: number } | null;
}

/** The sessions that have a mood, with the activity or without it. */
export interface MoodSample {
  sessions: number;
  moreNeeded: number;
  /** Null while more are needed. */
  percents: Record<MoodId, number> | null;
}

export interface ActivityMoods {
  withIt: MoodSample;
  withoutIt: MoodSample;
  /** The mood furthest above its share without the activity, if it is clearly so. */
  standout: Mood | null;
}

export function activityCounts(
  history: readonly Session[],
  activity: ActivityId,
  month: Month,
  moment: Moment,
): ActivityCounts {
  const countIn = (each: Month): number =>
    listedSessions(sessionsOfMonth(history, each, moment), activity).length;
  const before = month > monthRange(history, moment).first ? shiftMonth(month, -1) : null;
  return {
    count: countIn(month),
    before: before ? { month: before, count: countIn(before) } : null,
  };
}

function sampleOf({ calm, focused, energized }: Record<MoodId, number>): MoodSample {
  const sessions = calm + focused + energized;
  const moreNeeded = Math.max(MIN_SAMPLE - sessions, 0);
  const percent = (count: number): number => Math.round((100 * count) / sessions);
  const percents = {
    calm: percent(calm),
    focused: percent(focused),
    energized: percent(energized),
  };
  return { sessions, moreNeeded, percents: moreNeeded > 0 ? null : percents };
}

/** Compares the rounded shares, so that it agrees with the figures on screen. */
function standoutOf({ percents: own }: MoodSample, { percents: other }: MoodSample): Mood | null {
  if (!own || !other) return null;
  const leadOf = ({ id }: Mood): number => own[id] - other[id];
  const widest = Math.max(MIN_POINTS_APART, ...MOODS.map(leadOf));
  return MOODS.find((mood) => leadOf(mood) === widest) ?? null;
}

/** From every month. */
export function activityMoods(
  history: readonly Session[],
  activity: ActivityId,
  moment: Moment,
): ActivityMoods {
  const own = { calm: 0, focused: 0, energized: 0 };
  const other = { ...own };
  for (const session of history) {
    if (!session.mood || !countsInFigures(session, moment)) continue;
    (session.activities.includes(activity) ? own : other)[session.mood] += 1;
  }
  const [withIt, withoutIt] = [sampleOf(own), sampleOf(other)];
  return { withIt, withoutIt, standout: standoutOf(withIt, withoutIt) };
}
