/** The ways that a day can go, acted out with the rules that the app calls. */

import * as fc from 'fast-check';
import {
  afterStart,
  endSession,
  isRunning,
  shiftDay,
  withSession,
  type Day,
  type Records,
} from '../../src';
import { momentOn, openOn } from './records';

const STEPS = [
  'completed',
  'completed',
  'startedThenClosed',
  'pastMidnight',
  'abandoned',
  'opened',
  'away',
  'away',
] as const;

export type Step = (typeof STEPS)[number];

export const anyStep = fc.constantFrom(...STEPS);

let ids = 0;

/** `onHome` is called whenever the user would see Home. */
export function liveDay(
  records: Records,
  today: Day,
  step: Step,
  onHome: (records: Records, today: Day) => void = () => undefined,
): Records {
  function open(day: Day, time: string) {
    records = openOn(records, day, time);
    if (!records.sessions.some(isRunning)) onHome(records, day);
    records = { ...records, checkIns: [] };
  }

  if (step === 'away') return records;
  const time = step === 'pastMidnight' ? '23:40' : '06:00';
  open(today, time);
  if (step === 'opened') return records;
  const id = String((ids += 1));
  records = afterStart(records, { id, plannedMinutes: 60, soundId: null }, momentOn(today, time));
  if (step === 'abandoned') {
    const ended = endSession(records.sessions.find(isRunning)!, momentOn(today, '06:10').now);
    records = { ...records, sessions: withSession(records.sessions, ended) };
  }
  if (step === 'pastMidnight') for (const at of ['00:00', '00:40']) open(shiftDay(today, 1), at);
  else if (step !== 'startedThenClosed') open(today, '07:00');
  return records;
}
