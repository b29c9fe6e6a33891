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
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { localHourOf, now } from '../services/clock/clock';
import { onForeground } from '../services/device/foreground';
import { useRecordStore } from '../store/recordStore';
import { startSession } from '../store/sessionActions';
import { changeSettings } from '../store/settingsActions';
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
  const freezes = useRecordStore((state) => state.records.freezes);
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
    start: () => {
      startSession(choice.minutes);
      if (choice.minutes !== usual) setChoice({ minutes: usual, usual });
    },
  };
}

function greetingNow(): string {
  const hour = localHourOf(now());
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function useGreeting(): string {
  const today = useToday();
  const [greeting, setGreeting] = useState(greetingNow);
  useEffect(() => {
    const update = (): void => setGreeting(greetingNow());
    update();
    return onForeground(update);
  }, [today]);
  return greeting;
}

/** The frozen days to mention: each is told once, and stays on Home for the rest of that day. */
export function useFreezeNews(): Day[] {
  const today = useToday();
  const untold = useSetting('untoldFreezeDays');
  const isFocused = useIsFocused();
  const [told, setTold] = useState({ days: [] as Day[], on: today });
  useEffect(() => {
    if (!isFocused || untold.length === 0) return;
    setTold({ days: untold, on: today });
    changeSettings({ untoldFreezeDays: [] });
  }, [isFocused, untold, today]);
  return told.on === today ? told.days : [];
}
