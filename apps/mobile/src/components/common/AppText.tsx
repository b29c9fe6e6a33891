/** All text in the app: one type scale, and colours from the theme alone. */

import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { fontFamily, fontSize, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  centered?: boolean;
}

/** The system's text size. */
export const FontScaleContext = createContext(1);

export function AppText({
  variant = 'body',
  tone = 'text',
  centered = false,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const color = useTheme()[tone];
  // Text on screen keeps its old layout when that size changes, unless it is made anew.
  const fontScale = useContext(FontScaleContext);
  return (
    <Text
      key={fontScale}
      {...rest}
      style={[variants[variant], centered && styles.centered, { color }, style]}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontFamily: fontFamily.bold, fontSize: fontSize.xxl },
  action: { fontFamily: fontFamily.bold, fontSize: fontSize.lg },
  heading: { fontFamily: fontFamily.semibold, fontSize: fontSize.lg },
  strong: { fontFamily: fontFamily.bold, fontSize: fontSize.md },
  label: { fontFamily: fontFamily.semibold, fontSize: fontSize.md },
  body: { fontFamily: fontFamily.regular, fontSize: fontSize.md },
  smallStrong: { fontFamily: fontFamily.bold, fontSize: fontSize.sm },
  smallLabel: { fontFamily: fontFamily.semibold, fontSize: fontSize.sm },
  small: { fontFamily: fontFamily.regular, fontSize: fontSize.sm },
  tinyStrong: { fontFamily: fontFamily.bold, fontSize: fontSize.xs },
  tiny: { fontFamily: fontFamily.semibold, fontSize: fontSize.xs },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
