/** What premium unlocks, and the settings that are in force with and without it. */

import { entryOf, SOUNDS, THEMES } from './catalog';
import type { CachedEntitlement, Settings } from './records.types';

const TRUST_MS = 7 * 86_400_000;

export const TRIAL_DAYS = 7;

export const DEFAULT_SETTINGS: Settings = {
  defaultMinutes: 60,
  weeklyGoal: 5,
  themeId: 'lavender-dawn',
  soundId: 'rain',
  chimeOn: true,
  followSilentSwitch: false,
  bestStreak: 0,
  lastStreakCheckDate: null,
  untoldFreezeDays: [],
  mutedSessionId: null,
};

export interface Gated {
  premium: boolean;
}

export const STATS: Gated = { premium: true };
export const FREEZES: Gated = { premium: true };

/** The cache alone decides, however old it is: only the purchase service can end premium. */
export function isLocked(feature: Gated, entitlement: CachedEntitlement | null): boolean {
  return feature.premium && !entitlement?.premium;
}

export function isUnverified(entitlement: CachedEntitlement | null, now: number): boolean {
  return entitlement !== null && now - Date.parse(entitlement.checkedAt) > TRUST_MS;
}

/** Fills in the defaults. A locked theme or sound falls back, and returns with premium. */
export function settingsInForce(
  stored: Partial<Settings>,
  entitlement: CachedEntitlement | null,
): Settings {
  const settings = { ...DEFAULT_SETTINGS, ...stored };
  if (isLocked(entryOf(THEMES, settings.themeId), entitlement)) {
    settings.themeId = DEFAULT_SETTINGS.themeId;
  }
  if (isLocked(entryOf(SOUNDS, settings.soundId), entitlement)) {
    settings.soundId = DEFAULT_SETTINGS.soundId;
  }
  return settings;
}
