/** What the Session screen shows and does. */

import { deadlineOf, remainingMs, streakDayAtStake, type Session } from '@morning/rules';
import { useEffect, useMemo, useState } from 'react';
import { now } from '../services/clock/clock';
import { onForeground } from '../services/device/foreground';
import { keepScreenAwake } from '../services/device/keepAwake';
import { selectRunning, useRecordStore } from '../store/recordStore';
import { checkDeadline } from '../store/clockActions';
import { endSessionEarly } from '../store/sessionActions';
import { setSoundMuted, useIsSoundHalted } from '../store/soundStore';
import { timeText } from '../text/dates';
import { stakeText } from '../text/streak';
import { useDayRecords, useMoment, useSetting, useToday } from './useRecords';

interface RunningSession {
  session: Session;
  endsAt: string;
  willChime: boolean;
  endEarly: () => void;
}

interface SoundControl {
  state: 'playing' | 'muted' | 'halted';
  toggle: () => void;
}

export function useRunningSession(): RunningSession | null {
  const session = useRecordStore(selectRunning);
  const willChime = useSetting('chimeOn');
  // The time of the end changes with the zone.
  useMoment();
  useEffect(keepScreenAwake, []);
  if (!session) return null;
  return {
    session,
    endsAt: timeText(deadlineOf(session)),
    willChime,
    endEarly: endSessionEarly,
  };
}

/** The time left, rounded up to a whole step. Steps count from the deadline, so one falls on it. */
export function useTimeLeft(session: Session, stepMs: number): number {
  const [steps, setSteps] = useState(() => Math.ceil(remainingMs(session, now()) / stepMs));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      clearTimeout(timer);
      const left = remainingMs(session, now());
      setSteps(Math.ceil(left / stepMs));
      timer = setTimeout(tick, left % stepMs || stepMs);
      checkDeadline();
    }
    tick();
    const stopWatching = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [session, stepMs]);
  return steps * stepMs;
}

/** What reaching zero means for the streak, as a sentence. */
export function useStake({ localDate }: Session): string {
  const records = useDayRecords();
  const streakDay = useMemo(() => streakDayAtStake(records, localDate), [records, localDate]);
  return stakeText(streakDay, localDate, useToday());
}

export function useSoundControl(session: Session): SoundControl {
  const isMuted = useSetting('mutedSessionId') === session.id;
  const isHalted = useIsSoundHalted();
  const unmuted = isHalted ? 'halted' : 'playing';
  const state = isMuted ? 'muted' : unmuted;
  return { state, toggle: () => setSoundMuted(state === 'playing') };
}
