/** Awards for hours completed. */

import type { MilestoneAward, Session } from './records.types';

export const MILESTONE_HOURS = [1, 5, 10, 25, 50, 100, 250, 500] as const;

export function milestonesAhead(held: readonly MilestoneAward[]): number[] {
  return MILESTONE_HOURS.filter((hours) => !held.some((award) => award.hours === hours));
}

/** The awards earned and not yet held, given the completed sessions in the order they ended. */
export function awardsDue(
  completions: readonly { plannedMinutes: number; endedAt: Session['endedAt'] }[],
  held: readonly MilestoneAward[],
): MilestoneAward[] {
  const open = milestonesAhead(held);
  const due: MilestoneAward[] = [];
  let minutes = 0;
  for (const { plannedMinutes, endedAt } of completions) {
    const hours = open[due.length];
    if (hours === undefined) break;
    minutes += plannedMinutes;
    if (endedAt !== null && minutes >= hours * 60) due.push({ hours, reachedAt: endedAt });
  }
  return due;
}

/** The session that earned an award, while it exists. */
export function sessionBehind(
  award: MilestoneAward,
  history: readonly Session[],
): Session | undefined {
  return history.findLast(({ endedAt }) => endedAt === award.reachedAt);
}

export function awardsReachedBy(
  session: Session,
  awards: readonly MilestoneAward[],
): MilestoneAward[] {
  return awards.filter(({ reachedAt }) => reachedAt === session.endedAt);
}
