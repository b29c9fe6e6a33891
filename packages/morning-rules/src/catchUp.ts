/** What opening the app brings up to date: the running session, freezes, best streak, awards. */

import { checkMissedDays, type Doubts } from './freezeCheck';
import { findSession, withSession } from './history';
import { awardsDue, milestonesAhead } from './milestones';
import type { Moment, Records } from './records.types';
import { currentDrafts } from './sessionLog';
import { streaksNow } from './streak';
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

function raiseBestStreak(records: Records, moment: Moment): Records {
  const { longest } = streaksNow(records, moment);
  if (longest <= (records.settings.bestStreak ?? 0)) return records;
  return { ...records, settings: { ...records.settings, bestStreak: longest } };
}

function grantAwards(records: Records): Records {
  const { sessions, checkIns, awards } = records;
  if (milestonesAhead(awards).length === 0) return records;
  // What just ended comes last even if the clock was set back, so the award is its own.
  const earlier = sessions.filter((each) => isCompleted(each) && !findSession(checkIns, each.id));
  const due = awardsDue(earlier.reverse().concat(checkIns), awards);
  return due.length > 0 ? { ...records, awards: [...awards, ...due] } : records;
}

/** Safe to repeat, so the next launch finishes whatever a kill cut short. */
export function catchUp(records: Records, moment: Moment, doubts: Doubts): Records {
  const checkIns = currentDrafts(records.checkIns, records.sessions, doubts.faults);
  const editDrafts = currentDrafts(records.editDrafts, records.sessions, doubts.faults);
  const settled = settleRunning({ ...records, checkIns, editDrafts }, moment.now);
  return grantAwards(raiseBestStreak(checkMissedDays(settled, moment, doubts), moment));
}
