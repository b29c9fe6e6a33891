/** One number over its label. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { useCardStyle } from './Card';

interface FigureCardProps {
  label: string;
  value: number | string;
}

export function FigureCard({ label, value }: FigureCardProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[useCardStyle(), styles.card]}
    >
      <AppText variant="figure" tone="accent" maxFontSizeMultiplier={1.4}>
        {value}
      </AppText>
      <AppText variant="small" tone="muted" centered maxFontSizeMultiplier={1.7}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '40%',
    flexBasis: '40%',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
