/** Each milestone with the day it was reached, and the minutes completed so far. */

import {
  completedMinutes,
  MILESTONE_HOURS,
  milestonesAhead,
  sessionBehind,
  type Day,
  type MilestoneAward,
} from '@morning/rules';
import { localDayOf } from '../services/clock/clock';
import { useRecordStore } from '../store/recordStore';
import { useSessions } from './useRecords';

export interface Milestone {
  hours: number;
  reachedOn: Day | null;
  isNext: boolean;
}

export function useMilestones(): { milestones: Milestone[]; minutes: number } {
  const sessions = useSessions();
  const awards = useRecordStore((state) => state.awards);
  const dayOf = (award: MilestoneAward): Day =>
    sessionBehind(award, sessions)?.localDate ?? localDayOf(Date.parse(award.reachedAt));
  const [next] = milestonesAhead(awards);
  return {
    milestones: MILESTONE_HOURS.map((hours) => {
      const award = awards.find((each) => each.hours === hours);
      return { hours, reachedOn: award ? dayOf(award) : null, isNext: hours === next };
    }),
    minutes: completedMinutes(sessions),
  };
}
