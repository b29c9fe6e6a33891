/** An Ionicons glyph. Icons only repeat what is written, so screen readers skip them. */

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Tone } from '../../constants/theme';
import { usePaint } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof sizes;
  tone?: Tone;
}

// The font is loaded at launch, so a bare glyph spares each icon the library's two wrappers.
export function Icon({ name, size = 'md', tone = 'accent' }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, sizes[size], usePaint().ink[tone]]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const sizes = StyleSheet.create({
  sm: { fontSize: 18 },
  md: { fontSize: 22 },
  lg: { fontSize: 24 },
  xl: { fontSize: 40 },
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
