/**
 * What a stored session must look like. Written by hand because every launch checks every
 * session, and a Zod object takes longer over ten years than all the rest of loading.
 */

import { ACTIVITIES, MOODS, SESSION_LENGTHS, SOUNDS, type Session } from '@morning/rules';
import { z } from 'zod/v3';

const LENGTHS = new Set<unknown>(SESSION_LENGTHS);
const SOUND_IDS = new Set<unknown>(SOUNDS.map(({ id }) => id));
const MOOD_IDS = new Set<unknown>([null, ...MOODS.map(({ id }) => id)]);
const ACTIVITY_IDS = new Set<unknown>(ACTIVITIES.map(({ id }) => id));

const DAY_IN_EVERY_MONTH = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])$/;
const calendarDay = z.string().date();

/** No phone's clock gives another year, and the calendar code is not made for one. */
function hasLikelyYear(value: unknown): value is string {
  return typeof value === 'string' && value >= '1900' && value < '3000';
}

export function isDay(value: unknown): boolean {
  if (!hasLikelyYear(value)) return false;
  return DAY_IN_EVERY_MONTH.test(value) || calendarDay.safeParse(value).success;
}

export function isInstant(value: unknown): boolean {
  return hasLikelyYear(value) && value[10] === 'T' && !Number.isNaN(Date.parse(value));
}

export function isSession(value: unknown): value is Session {
  const session: { [Field in keyof Session]?: unknown } = value ?? {};
  const { id, status, endedAt, activities, utcOffsetMinutes = 0 } = session;
  return (
    typeof id === 'string' &&
    (status === 'running'
      ? endedAt === null
      : (status === 'completed' || status === 'abandoned') && isInstant(endedAt)) &&
    isInstant(session.startedAt) &&
    isInstant(session.updatedAt) &&
    isDay(session.localDate) &&
    typeof utcOffsetMinutes === 'number' &&
    Math.abs(utcOffsetMinutes) < 24 * 60 &&
    LENGTHS.has(session.plannedMinutes) &&
    SOUND_IDS.has(session.soundId) &&
    MOOD_IDS.has(session.mood) &&
    Array.isArray(activities) &&
    activities.every((activity) => ACTIVITY_IDS.has(activity)) &&
    typeof session.note === 'string'
  );
}
