/** An Ionicons glyph. Icons only repeat what is written, so screen readers skip them. */

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { usePaint } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  /** Several names make a row of icons, as one piece of text. */
  name: IconName | readonly IconName[];
  size?: keyof typeof sizes;
  tone?: Tone;
}

function glyphOf(name: IconName): string {
  return String.fromCodePoint(Number(Ionicons.glyphMap[name]));
}

// The font is loaded at launch, so a bare glyph spares each icon the library's two wrappers.
export function Icon({ name, size = 'md', tone = 'accent' }: IconProps): ReactElement {
  const isRow = typeof name !== 'string';
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, sizes[size], isRow && styles.row, usePaint().ink[tone]]}
    >
      {isRow ? name.map(glyphOf).join('') : glyphOf(name)}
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
  row: { letterSpacing: spacing.sm },
});
