/** What a stored record must look like to be loaded. */

import {
  PLANS,
  SESSION_LENGTHS,
  SOUNDS,
  THEMES,
  WEEKLY_GOALS,
  type CachedEntitlement,
  type MilestoneAward,
  type Settings,
  type StreakFreeze,
} from '@morning/rules';
// The other entry points of zod add five times as much bytecode.
import { z } from 'zod/v3';
import { isDay, isInstant } from './sessionGuard';

function oneOf<Value>(values: readonly Value[]): z.ZodType<Value> {
  return z.custom<Value>((value) => values.includes(value as Value));
}

function idIn<Id>(catalog: readonly { id: Id }[]): z.ZodType<Id> {
  return oneOf(catalog.map(({ id }) => id));
}

const day = z.custom<string>(isDay);
const instant = z.custom<string>(isInstant);

export const freezeSchema: z.ZodType<StreakFreeze> = z.object({
  id: z.string(),
  coveredDate: day,
  monthKey: z.string().regex(/^\d{4}-\d\d$/),
  appliedAt: instant,
});

export const awardSchema: z.ZodType<MilestoneAward> = z.object({
  hours: z.number().int(),
  reachedAt: instant,
});

export const settingSchemas: { [Name in keyof Settings]: z.ZodType<Settings[Name]> } = {
  defaultMinutes: oneOf(SESSION_LENGTHS),
  weeklyGoal: oneOf(WEEKLY_GOALS),
  themeId: idIn(THEMES),
  soundId: idIn(SOUNDS),
  chimeOn: z.boolean(),
  followSilentSwitch: z.boolean(),
  bestStreak: z.number().int().nonnegative(),
  lastStreakCheckDate: day.nullable(),
  untoldFreezeDays: z.array(day),
  mutedSessionId: z.string().nullable(),
};

export const entitlementSchema: z.ZodType<CachedEntitlement | null> = z
  .object({
    premium: z.boolean(),
    plan: idIn(PLANS).nullable(),
    expiresAt: instant.nullable(),
    inTrial: z.boolean(),
    checkedAt: instant,
  })
  .nullable();
