/** What Home shows and does. */

import {
  sevenDayChart,
  streaksOf,
  weekProgress,
  type ChartDay,
  type Day,
  type SessionLength,
  type WeekProgress,
} from '@morning/rules';
import { useMemo, useState } from 'react';
import { localDayOf } from '../services/clock/clock';
import { useRecordStore } from '../store/recordStore';
import { startSession } from '../store/sessionActions';
import { useSessions, useSetting, useToday } from './useRecords';

interface Progress {
  isEmpty: boolean;
  streak: number;
  bestStreak: number;
  week: WeekProgress;
  chart: ChartDay[];
}

interface NextSession {
  minutes: SessionLength;
  chooseMinutes: (minutes: SessionLength) => void;
  start: () => void;
}

export function useProgress(): Progress {
  const sessions = useSessions();
  const today = useToday();
  const freezes = useRecordStore((state) => state.freezes);
  const goal = useSetting('weeklyGoal');
  const bestStreak = useSetting('bestStreak');
  return useMemo(
    () => ({
      isEmpty: sessions.length === 0,
      streak: streaksOf(sessions, freezes, today).current,
      bestStreak,
      week: weekProgress(sessions, goal, today),
      chart: sevenDayChart(sessions, today),
    }),
    [sessions, freezes, today, goal, bestStreak],
  );
}

export function useNextSession(): NextSession {
  const usual = useSetting('defaultMinutes');
  const [choice, setChoice] = useState({ minutes: usual, usual });
  if (choice.usual !== usual) setChoice({ minutes: usual, usual });
  return {
    minutes: choice.minutes,
    chooseMinutes: (minutes) => setChoice({ minutes, usual }),
    start: () => startSession(choice.minutes),
  };
}

/** The days that were frozen today. */
export function useFreezeNews(): Day[] {
  const today = useToday();
  return useRecordStore((state) => state.freezes)
    .filter(({ appliedAt }) => localDayOf(Date.parse(appliedAt)) === today)
    .map(({ coveredDate }) => coveredDate);
}
