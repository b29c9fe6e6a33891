/** What opening the app brings up to date: the running session, freezes, best streak, awards. */

import { monthOf, shiftDay } from './days';
import { coverMissedDays, FREEZES_PER_MONTH } from './freezes';
import { findSession, withSession } from './history';
import { awardsDue } from './milestones';
import { FREEZES, isLocked } from './premium';
import type { Day, Moment, ReadFault, Records } from './records.types';
import { currentDrafts } from './sessionLog';
import { streaksOf } from './streak';
import { deadlineOf, endSession, isCompleted, isRunning } from './timer';

function settleRunning(records: Records, now: number): Records {
  let { sessions, checkIns } = records;
  const running = sessions.filter(isRunning);
  for (const [index, session] of running.entries()) {
    // An owed check-in proves that zero was reached, whatever the clock says now.
    const isOwed = findSession(checkIns, session.id) !== undefined;
    // Only one session runs: a later start ends the one before it.
    const later = running[index - 1];
    if (!isOwed && !later && now < deadlineOf(session)) continue;
    const stoppedAt = later ? Date.parse(later.startedAt) : now;
    const ended = endSession(session, isOwed ? deadlineOf(session) : stoppedAt);
    sessions = withSession(sessions, ended);
    if (isCompleted(ended) && !isOwed) checkIns = [...checkIns, ended];
  }
  return { ...records, sessions, checkIns };
}

/** A day whose records could not be read may only look missed, so its check has to wait. */
function mustWait(faults: readonly ReadFault[], first: Day): boolean {
  // A live streak can reach back across two months' freezes.
  const reach = monthOf(shiftDay(first, -2 * FREEZES_PER_MONTH - 1));
  return faults.some(
    ({ part, month, kind }) =>
      kind === 'unavailable' &&
      (month ? month >= reach : ['freezes', 'settings', 'entitlement'].includes(part)),
  );
}

function spendFreezes(records: Records, moment: Moment, faults: readonly ReadFault[]): Records {
  const { sessions, freezes, settings, entitlement } = records;
  const first = settings.lastStreakCheckDate;
  const runningDay = sessions.find(isRunning)?.localDate ?? moment.today;
  const until = runningDay < moment.today ? runningDay : moment.today;
  if (first === until || mustWait(faults, first ?? until)) return records;
  const added =
    !first || isLocked(FREEZES, entitlement)
      ? []
      : coverMissedDays(sessions, freezes, { first, until }, moment.now);
  return {
    ...records,
    freezes: added.length > 0 ? [...freezes, ...added] : freezes,
    settings: { ...settings, lastStreakCheckDate: until },
  };
}

function raiseBestStreak(records: Records, moment: Moment): Records {
  const { longest } = streaksOf(records.sessions, records.freezes, moment.today);
  if (longest <= (records.settings.bestStreak ?? 0)) return records;
  return { ...records, settings: { ...records.settings, bestStreak: longest } };
}

function grantAwards(records: Records): Records {
  const { sessions, checkIns, awards } = records;
  // What just ended comes last even if the clock was set back, so the award is its own.
  const earlier = sessions.filter((each) => isCompleted(each) && !findSession(checkIns, each.id));
  const due = awardsDue(earlier.reverse().concat(checkIns), awards);
  return due.length > 0 ? { ...records, awards: [...awards, ...due] } : records;
}

/** Safe to repeat, so the next launch finishes whatever a kill cut short. */
export function catchUp(records: Records, moment: Moment, faults: readonly ReadFault[]): Records {
  const checkIns = currentDrafts(records.checkIns, records.sessions, faults);
  const settled = settleRunning({ ...records, checkIns }, moment.now);
  return grantAwards(raiseBestStreak(spendFreezes(settled, moment, faults), moment));
}
