/** What Start does to the records. */

import { shiftDay } from './days';
import { withSession } from './history';
import type { Moment, Records } from './records.types';
import { countedDaysSince } from './streak';
import { isRunning, newSession, type SessionChoices } from './timer';

// With more mornings than this after today, it is today's date that is likely to be wrong.
const MOST_DAYS_AHEAD = 7;

/** Starting shows that the user lives on this day, so a check date that ran ahead comes back. */
export function afterStart(records: Records, choices: SessionChoices, moment: Moment): Records {
  const { sessions, settings } = records;
  const { today } = moment;
  if (sessions.some(isRunning)) return records;
  const movesBack =
    (settings.lastStreakCheckDate ?? today) > today &&
    countedDaysSince(sessions, shiftDay(today, 1)).size <= MOST_DAYS_AHEAD;
  return {
    ...records,
    sessions: withSession(sessions, newSession(choices, moment)),
    settings: movesBack ? { ...settings, lastStreakCheckDate: today } : settings,
  };
}
