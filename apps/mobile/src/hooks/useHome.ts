/** What Home shows and does. */

import {
  freezeNews,
  isCompleted,
  lastSevenDays,
  streaksOf,
  weekProgress,
  type DaySummary,
  type FreezeNews,
  type SessionLength,
  type WeekProgress,
} from '@morning/rules';
import { useMemo, useState } from 'react';
import { startSession } from '../store/sessionActions';
import { useDayRecords, useMoment, useSetting } from './useRecords';

interface Progress {
  hasCompleted: boolean;
  hasActivities: boolean;
  streak: number;
  isStreakBroken: boolean;
  news: FreezeNews | null;
  week: WeekProgress;
  days: DaySummary[];
}

interface NextSession {
  minutes: SessionLength;
  chooseMinutes: (minutes: SessionLength) => void;
  start: () => void;
}

export function useProgress(): Progress {
  const records = useDayRecords();
  const moment = useMoment();
  const goal = useSetting('weeklyGoal');
  // Until then a freeze may yet save the streak.
  const isChecked = useSetting('lastStreakCheckDate') === moment.today;
  return useMemo(() => {
    const hasCompleted = records.sessions.some(isCompleted);
    const { current, longest } = streaksOf(records, moment);
    return {
      hasCompleted,
      hasActivities: records.sessions.some(({ activities }) => activities.length > 0),
      streak: current,
      isStreakBroken: isChecked && current === 0 && longest > 0,
      news: freezeNews(records, moment),
      week: weekProgress(records, goal, moment),
      days: lastSevenDays(records, moment),
    };
  }, [records, moment, goal, isChecked]);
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
