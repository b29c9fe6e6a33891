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

function guardOf<Item>(schema: z.ZodType<Item>): (item: unknown) => item is Item {
  return (item): item is Item => schema.safeParse(item).success;
}

const day = z.custom<string>(isDay);
const instant = z.custom<string>(isInstant);

export const isFreeze = guardOf<StreakFreeze>(
  z.object({
    id: z.string(),
    coveredDate: day,
    monthKey: z.string().regex(/^\d{4}-\d\d$/),
    appliedAt: instant,
  }),
);

export const isAward = guardOf<MilestoneAward>(
  z.object({ hours: z.number().int(), reachedAt: instant }),
);

export const settingSchemas: { [Name in keyof Settings]: z.ZodType<Settings[Name]> } = {
  defaultMinutes: oneOf(SESSION_LENGTHS),
  weeklyGoal: oneOf(WEEKLY_GOALS),
  themeId: idIn(THEMES),
  soundId: idIn(SOUNDS),
  chimeOn: z.boolean(),
  followSilentSwitch: z.boolean(),
  bestStreak: z.number().int().nonnegative(),
  lastStreakCheckDate: day.nullable(),
  mutedSessionId: z.string().nullable(),
};

export const isEntitlement = guardOf<CachedEntitlement>(
  z.object({
    premium: z.boolean(),
    plan: idIn(PLANS).nullable(),
    expiresAt: instant.nullable(),
    inTrial: z.boolean(),
    checkedAt: instant,
  }),
);
