/** The records that the app keeps. */

import type { ActivityId, MoodId, PlanId, SessionLength, SoundId, ThemeId } from './catalog';

/** A calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** An ISO 8601 date and time. */
export type Instant = string;

/** The present: epoch milliseconds, and the device's day and zone at that time. */
export interface Moment {
  now: number;
  today: Day;
  utcOffsetMinutes: number;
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
  /** How far east of UTC the device's zone was at the start. */
  utcOffsetMinutes?: number;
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

/** Never mutated: a part that has not changed stays the same object. */
export interface Records {
  /** Newest first. */
  sessions: readonly Session[];
  /** Copies of the sessions whose check-in is owed, each with its draft as its log. */
  checkIns: readonly Session[];
  /** Likewise, the sessions with an unsaved edit. */
  editDrafts: readonly Session[];
  freezes: readonly StreakFreeze[];
  awards: readonly MilestoneAward[];
  settings: Partial<Settings>;
  entitlement: CachedEntitlement | null;
}

/** What decides how each day went. */
export type DayRecords = Pick<Records, 'sessions' | 'freezes'>;

/** A part of the records that did not load whole. */
export interface ReadFault {
  part: keyof Records;
  /** Set for sessions, which are stored by month. */
  month?: Month;
  /** `damaged`: text was read but is not all valid. `unavailable`: the read itself failed. */
  kind: 'damaged' | 'unavailable';
}
