/** Records to review, and opening the app on them. */

import { TODAY } from '../../../../testing/histories';
import {
  byNewest,
  DEFAULT_SETTINGS,
  monthOf,
  reviewRecords,
  streaksOf,
  type CachedEntitlement,
  type Day,
  type Review,
  type ReviewInput,
  type Session,
  type StreakFreeze,
} from '../../src';

export const PREMIUM: CachedEntitlement = {
  premium: true,
  plan: 'lifetime',
  expiresAt: null,
  inTrial: false,
  checkedAt: '2026-01-01T06:00:00.000Z',
};

export function recordsOf(
  sessions: Session[],
  lastStreakCheckDate: Day | null,
  fields: Partial<ReviewInput> = {},
): ReviewInput {
  return {
    sessions: [...sessions].sort(byNewest),
    checkIns: [],
    freezes: [],
    awards: [],
    settings: { ...DEFAULT_SETTINGS, lastStreakCheckDate },
    entitlement: PREMIUM,
    missing: { months: [], other: false },
    ...fields,
  };
}

export function freezeOn(day: Day): StreakFreeze {
  return { id: day, coveredDate: day, monthKey: monthOf(day), appliedAt: `${day}T23:00:00.000Z` };
}

export function reviewOn(records: ReviewInput, today = TODAY, time = '12:00'): Review {
  return reviewRecords(records, { today, now: Date.parse(`${today}T${time}:00Z`) });
}

/** The records once a review has been stored. */
export function openOn(records: ReviewInput, today = TODAY, time = '12:00'): ReviewInput {
  const { ended, freezes, settings, awards } = reviewOn(records, today, time);
  return {
    ...records,
    sessions: records.sessions.map((each) => ended.find(({ id }) => id === each.id) ?? each),
    freezes: [...records.freezes, ...freezes],
    awards: [...records.awards, ...awards],
    settings: { ...records.settings, ...settings },
  };
}

export const frozenDays = ({ freezes }: Pick<ReviewInput, 'freezes'>) =>
  freezes.map(({ coveredDate }) => coveredDate);
export const streakIn = ({ sessions, freezes }: ReviewInput) =>
  streaksOf(sessions, freezes, TODAY).current;
