/** What opening the app brings up to date: the running session, freezes, best streak, awards. */

import { monthOf, shiftDay } from './days';
import { coverMissedDays, FREEZES_PER_MONTH } from './freezes';
import { awardsDue } from './milestones';
import { FREEZES, isLocked } from './premium';
import type {
  CachedEntitlement,
  MilestoneAward,
  Moment,
  Month,
  Session,
  Settings,
  StreakFreeze,
} from './records.types';
import { streaksOf } from './streak';
import { deadlineOf, endSession, isCompleted, isRunning } from './timer';

export interface ReviewInput {
  /** Newest first. */
  sessions: readonly Session[];
  checkIns: readonly Session[];
  freezes: readonly StreakFreeze[];
  awards: readonly MilestoneAward[];
  settings: Settings;
  entitlement: CachedEntitlement | null;
  /** What storage would not give: months of sessions, and anything else that freezes rest on. */
  missing: { months: readonly Month[]; other: boolean };
}

/** What to store. All of it is empty when the records are up to date. */
export interface Review {
  ended: Session[];
  freezes: StreakFreeze[];
  settings: Partial<Settings>;
  awards: MilestoneAward[];
}

function isAmong(session: Session, others: readonly Session[]): boolean {
  return others.some(({ id }) => id === session.id);
}

function sessionsToEnd({ sessions, checkIns }: ReviewInput, now: number): Session[] {
  const running = sessions.filter(isRunning);
  return running.flatMap((session, index) => {
    // An owed check-in proves that zero was reached, whatever the clock says now.
    if (isAmong(session, checkIns)) return endSession(session, Math.max(now, deadlineOf(session)));
    // Only one session runs: a later start ends the one before it.
    const later = running[index - 1];
    if (later) return endSession(session, Date.parse(later.startedAt));
    return now >= deadlineOf(session) ? endSession(session, now) : [];
  });
}

/** A day whose records could not be read may only look missed, so its check has to wait. */
function mustWait({ missing, settings: { lastStreakCheckDate } }: ReviewInput): boolean {
  if (missing.other) return true;
  if (lastStreakCheckDate === null) return false;
  // A live streak can reach back across two months' freezes.
  const reach = monthOf(shiftDay(lastStreakCheckDate, -2 * FREEZES_PER_MONTH - 1));
  return missing.months.some((month) => month >= reach);
}

function checkMissedDays(
  input: ReviewInput,
  { now, today }: Moment,
): Pick<Review, 'freezes' | 'settings'> {
  const { lastStreakCheckDate: first, untoldFreezeDays } = input.settings;
  const runningDay = input.sessions.find(isRunning)?.localDate ?? today;
  const until = runningDay < today ? runningDay : today;
  if (first === until || mustWait(input)) return { freezes: [], settings: {} };

  const freezes =
    first === null || isLocked(FREEZES, input.entitlement)
      ? []
      : coverMissedDays(input.sessions, input.freezes, { first, until }, now);
  const settings: Partial<Settings> = { lastStreakCheckDate: until };
  if (freezes.length > 0) {
    settings.untoldFreezeDays = [...untoldFreezeDays, ...freezes.map((each) => each.coveredDate)];
  }
  return { freezes, settings };
}

export function reviewRecords(input: ReviewInput, moment: Moment): Review {
  const ended = sessionsToEnd(input, moment.now);
  const sessions =
    ended.length === 0
      ? input.sessions
      : input.sessions.map((session) => ended.find(({ id }) => id === session.id) ?? session);

  const { freezes, settings } = checkMissedDays({ ...input, sessions }, moment);

  const { longest } = streaksOf(sessions, [...input.freezes, ...freezes], moment.today);
  if (longest > input.settings.bestStreak) settings.bestStreak = longest;

  // What just ended comes last even if the clock was set back, so the award is its own.
  const fresh = [...input.checkIns, ...ended];
  const completed = sessions.filter(isCompleted).reverse();
  const completions =
    fresh.length === 0
      ? completed
      : [
          ...completed.filter((session) => !isAmong(session, fresh)),
          ...completed.filter((session) => isAmong(session, fresh)),
        ];

  return { ended, freezes, settings, awards: awardsDue(completions, input.awards) };
}
