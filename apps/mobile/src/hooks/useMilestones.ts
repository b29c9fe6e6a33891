/** Each milestone with the day it was reached, and the hours completed so far. */

import { completedMinutes, MILESTONE_HOURS, type Day } from '@morning/rules';
import { useMemo } from 'react';
import { localDayOf } from '../services/clock/clock';
import { useRecordStore } from '../store/recordStore';
import { useSessions } from './useRecords';

export interface Milestone {
  hours: number;
  reachedOn: Day | null;
}

export function useMilestones(): { milestones: Milestone[]; totalHours: number } {
  const sessions = useSessions();
  const awards = useRecordStore((state) => state.awards);
  const milestones = useMemo(
    () =>
      MILESTONE_HOURS.map((hours) => {
        const award = awards.find((candidate) => candidate.hours === hours);
        return { hours, reachedOn: award ? localDayOf(Date.parse(award.reachedAt)) : null };
      }),
    [awards],
  );
  return { milestones, totalHours: completedMinutes(sessions) / 60 };
}
