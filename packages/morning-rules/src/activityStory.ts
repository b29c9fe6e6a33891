/** One activity: how often in a month, and the moods that came with it. Neither claims a cause. */

import { MOODS, type ActivityId, type Mood, type MoodId } from './catalog';
import { shiftMonth } from './days';
import { countsInFigures, listedSessions, sessionsOfMonth } from './history';
import { MIN_SAMPLE, monthRange } from './monthFigures';
import type { Moment, Month, Session } from './records.types';

const MIN_POINTS_APART = 10;
// With three moods to try, chance alone passes this for about one activity in sixteen.
const MIN_STANDARD_ERRORS = 2.25;

type MoodCounts = Record<MoodId, number>;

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
  /** Of the moods whose shares clearly differ, the widest rise, or else the widest fall. */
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

function sumOf({ calm, focused, energized }: MoodCounts): number {
  return calm + focused + energized;
}

function sampleOf(counts: MoodCounts): MoodSample {
  const { calm, focused, energized } = counts;
  const sessions = sumOf(counts);
  const moreNeeded = Math.max(MIN_SAMPLE - sessions, 0);
  const percent = (count: number): number => Math.round((100 * count) / sessions);
  const percents = {
    calm: percent(calm),
    focused: percent(focused),
    energized: percent(energized),
  };
  return { sessions, moreNeeded, percents: moreNeeded > 0 ? null : percents };
}

function standoutOf(own: MoodCounts, other: MoodCounts): Mood | null {
  const [withIt, withoutIt] = [sumOf(own), sumOf(other)];
  if (Math.min(withIt, withoutIt) < MIN_SAMPLE) return null;
  // One division, so that equal differences come out equal.
  const pointsOf = ({ id }: Mood): number =>
    (100 * (own[id] * withoutIt - other[id] * withIt)) / (withIt * withoutIt);
  const clear = MOODS.filter((mood) => {
    const share = (own[mood.id] + other[mood.id]) / (withIt + withoutIt);
    const error = 100 * Math.sqrt(share * (1 - share) * (1 / withIt + 1 / withoutIt));
    return Math.abs(pointsOf(mood)) >= Math.max(MIN_POINTS_APART, MIN_STANDARD_ERRORS * error);
  });
  // Two clear falls make the third mood a clear rise, so a fall that comes first is the only one.
  return clear.sort((a, b) => pointsOf(b) - pointsOf(a))[0] ?? null;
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
  return { withIt: sampleOf(own), withoutIt: sampleOf(other), standout: standoutOf(own, other) };
}
