/** How the heatmap draws each kind of day. Outlines differ too, so none rests on colour alone. */

import type { ActivityId, DayState, DaySummary } from '@morning/rules';
import type { RectProps } from 'react-native-svg';
import type { Palette, Tone } from '../../constants/theme';

/** With one activity chosen, its days are `lit` and the other mornings `unlit`. */
export type Shade = DayState | 'lit' | 'unlit';

export const STATE_NAMES: Record<DayState, string> = {
  complete: 'Complete',
  partial: 'Ended early',
  frozen: 'Frozen',
  empty: 'No session',
  upcoming: 'To come',
};

export function shadeOf({ state, activities }: DaySummary, activity: ActivityId | null): Shade {
  if (activity && activities.includes(activity)) return 'lit';
  return activity && (state === 'complete' || state === 'partial') ? 'unlit' : state;
}

export function lookOf(
  shade: Shade,
  activity: ActivityId | null,
  theme: Palette,
): { ink: Tone; paint: RectProps } {
  const { accent, tint, muted } = theme;
  switch (shade) {
    case 'complete':
    case 'lit':
      return { ink: 'onAccent', paint: { fill: theme[activity ?? 'accent'] } };
    case 'partial':
      return { ink: 'text', paint: { fill: tint, stroke: accent, strokeWidth: 2 } };
    case 'unlit':
      return { ink: 'text', paint: { fill: muted, fillOpacity: 0.25 } };
    case 'frozen':
    case 'empty':
      return { ink: 'text', paint: { fill: 'none', stroke: muted, strokeOpacity: 0.7 } };
    case 'upcoming':
      return { ink: 'muted', paint: { fill: 'none' } };
  }
}
