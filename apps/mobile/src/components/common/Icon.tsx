/** An Ionicons glyph. Icons only repeat what is written, so screen readers skip them. */

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 22, tone = 'accent' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme()[tone]} aria-hidden />;
}
