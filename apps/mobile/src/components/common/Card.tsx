/** The bordered surface that content sits on. */

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { radius, spacing, washOf, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** For controls that look like a card. A selected one is tinted, with a heavier border. */
export function useCardStyle(isSelected = false, tone: Tone = 'accent'): StyleProp<ViewStyle> {
  const theme = useTheme();
  return isSelected
    ? [
        styles.surface,
        styles.selected,
        { backgroundColor: washOf(theme, tone), borderColor: theme[tone] },
      ]
    : [styles.surface, { backgroundColor: theme.card, borderColor: theme.border }];
}

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useCardStyle(), styles.content, style]} />;
}

const styles = StyleSheet.create({
  surface: { borderRadius: radius.lg, borderWidth: 1, paddingHorizontal: spacing.lg },
  selected: { borderWidth: 2, paddingHorizontal: spacing.lg - 1 },
  content: { paddingVertical: spacing.lg, gap: spacing.md },
});
