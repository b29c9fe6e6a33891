/** Each setting's type and default, and the settings that are in force. */

import { entryOf, SOUNDS, THEMES, type SessionLength, type SoundId, type ThemeId } from './catalog';
import { isLocked } from './premium';
import type { CachedEntitlement, Day } from './records.types';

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
