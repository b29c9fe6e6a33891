/** What Home shows and does. */

import {
  firstDayLapsed,
  isCompleted,
  lastSevenDays,
  streakNews,
  weekProgress,
  type DaySummary,
  type SessionLength,
  type StreakNews,
  type WeekProgress,
} from '@morning/rules';
import { useMemo, useState } from 'react';
import { useRecordStore } from '../store/recordStore';
import { startSession } from '../store/sessionActions';
import { useDayRecords, useMoment, useSetting } from './useRecords';

interface Progress {
  hasCompleted: boolean;
  hasActivities: boolean;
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
  return useMemo(
    () => ({
      hasCompleted: records.sessions.some(isCompleted),
      hasActivities: records.sessions.some(({ activities }) => activities.length > 0),
      week: weekProgress(records, goal, moment),
      days: lastSevenDays(records, moment),
    }),
    [records, moment, goal],
  );
}

export function useStreakNews(): StreakNews {
  const records = useDayRecords();
  const moment = useMoment();
  const bestStreak = useSetting('bestStreak');
  const lastStreakCheckDate = useSetting('lastStreakCheckDate');
  const lapsedFrom = useRecordStore(({ entitlement }) => firstDayLapsed(entitlement, moment));
  return useMemo(
    () => streakNews({ ...records, bestStreak, lastStreakCheckDate, lapsedFrom }, moment),
    [records, bestStreak, lastStreakCheckDate, lapsedFrom, moment],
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
