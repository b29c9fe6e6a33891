/** An icon. Icons only repeat what is written, so screen readers skip them. */

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const SIZES = { xs: 16, sm: 18, md: 22, lg: 24, xl: 40 } as const;

// On phones a Text drops `aria-hidden`, and needs each platform's own prop.
const UNSPOKEN = {
  'aria-hidden': true,
  accessible: false,
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
} as const;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const EARLY_END_ICON: IconName = 'circle-half-full';

interface IconProps {
  name: IconName;
  size?: keyof typeof SIZES;
  tone?: Tone;
}

export function Icon({ name, size = 'md', tone = 'accent' }: IconProps): ReactElement {
  return (
    <MaterialCommunityIcons {...UNSPOKEN} name={name} size={SIZES[size]} color={useTheme()[tone]} />
  );
}
