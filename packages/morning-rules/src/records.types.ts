/** The records that the app keeps. */

import type { ActivityId, MoodId, PlanId, SessionLength, SoundId, ThemeId } from './catalog';

/** A calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** An ISO 8601 date and time. */
export type Instant = string;

/** The present: epoch milliseconds, and the day that they fall on in the device's zone. */
export interface Moment {
  now: number;
  today: Day;
}

/** What the user tells of a session. */
export interface SessionLog {
  mood: MoodId | null;
  activities: ActivityId[];
  note: string;
}

export interface Session extends SessionLog {
  id: string;
  startedAt: Instant;
  plannedMinutes: SessionLength;
  endedAt: Instant | null;
  status: 'running' | 'completed' | 'abandoned';
  localDate: Day;
  soundId: SoundId | null;
  updatedAt: Instant;
}

export interface StreakFreeze {
  id: string;
  coveredDate: Day;
  monthKey: Month;
  appliedAt: Instant;
}

export interface MilestoneAward {
  hours: number;
  reachedAt: Instant;
}

export interface Settings {
  defaultMinutes: SessionLength;
  weeklyGoal: number;
  themeId: ThemeId;
  soundId: SoundId | null;
  chimeOn: boolean;
  followSilentSwitch: boolean;
  bestStreak: number;
  lastStreakCheckDate: Day | null;
  /** Frozen days that Home has not mentioned yet. */
  untoldFreezeDays: Day[];
  /** Keeps a muted session quiet after a relaunch. */
  mutedSessionId: string | null;
}

export interface Entitlement {
  premium: boolean;
  plan: PlanId | null;
  expiresAt: Instant | null;
  inTrial: boolean;
}

export interface CachedEntitlement extends Entitlement {
  checkedAt: Instant;
}
