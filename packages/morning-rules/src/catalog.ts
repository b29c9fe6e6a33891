/** The fixed choices of the app. List order is display order; icons are MaterialCommunityIcons. */

export const SESSION_LENGTHS = [45, 60, 90] as const;

export const WEEKLY_GOALS = [1, 2, 3, 4, 5, 6, 7] as const;

export const MOODS = [
  { id: 'calm', label: 'Calm', icon: 'water-outline' },
  { id: 'focused', label: 'Focused', icon: 'target' },
  { id: 'energized', label: 'Energized', icon: 'lightning-bolt-outline' },
] as const;

export const ACTIVITIES = [
  { id: 'stretched', label: 'Stretched', icon: 'yoga' },
  { id: 'meditated', label: 'Meditated', icon: 'meditation' },
  { id: 'read', label: 'Read', icon: 'book-open-page-variant-outline' },
  { id: 'walked', label: 'Walked', icon: 'walk' },
  { id: 'breathed', label: 'Breathed', icon: 'weather-windy' },
] as const;

export const THEMES = [
  { id: 'lavender-dawn', label: 'Lavender Dawn', premium: false },
  { id: 'morning-sand', label: 'Morning Sand', premium: false },
  { id: 'sage-mist', label: 'Sage Mist', premium: false },
  { id: 'midnight', label: 'Midnight', premium: true },
  { id: 'rose-quartz', label: 'Rose Quartz', premium: true },
  { id: 'deep-ocean', label: 'Deep Ocean', premium: true },
] as const;

export const SOUNDS = [
  { id: 'rain', label: 'Rain', icon: 'weather-pouring', premium: false },
  { id: 'forest', label: 'Forest', icon: 'pine-tree', premium: true },
  { id: 'ocean', label: 'Ocean', icon: 'waves', premium: true },
  { id: 'fireplace', label: 'Fireplace', icon: 'fireplace', premium: true },
  { id: null, label: 'No sound', icon: 'volume-off', premium: false },
] as const;

export const PLANS = [
  { id: 'monthly', label: 'Monthly', months: 1 },
  { id: 'annual', label: 'Annual', months: 12 },
  { id: 'lifetime', label: 'Lifetime', months: null },
] as const;

export type SessionLength = (typeof SESSION_LENGTHS)[number];
export type Mood = (typeof MOODS)[number];
export type MoodId = Mood['id'];
export type Activity = (typeof ACTIVITIES)[number];
export type ActivityId = Activity['id'];
export type ThemeId = (typeof THEMES)[number]['id'];
export type SoundId = NonNullable<(typeof SOUNDS)[number]['id']>;
export type PlanId = (typeof PLANS)[number]['id'];

export function entryOf<Entry extends { id: string | null }>(
  catalog: readonly Entry[],
  id: Entry['id'],
): Entry {
  const entry = catalog.find((candidate) => candidate.id === id);
  if (!entry) throw new RangeError(`Unknown id: ${id}`);
  return entry;
}
