/** Each setting's default, and the settings that are in force. */

import { entryOf, SOUNDS, THEMES } from './catalog';
import { isLocked } from './premium';
import type { CachedEntitlement, Settings } from './records.types';

export const DEFAULT_SETTINGS: Settings = {
  defaultMinutes: 60,
  weeklyGoal: 5,
  themeId: 'lavender-dawn',
  soundId: 'rain',
  chimeOn: true,
  followSilentSwitch: false,
  bestStreak: 0,
  lastStreakCheckDate: null,
  mutedSessionId: null,
};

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
