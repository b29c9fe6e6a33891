/** A card of numbers side by side, each over its label. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { layout } from './layout';

interface FigureProps {
  label: string;
  value: number | string;
  spoken?: string;
  children?: ReactNode;
}

interface FiguresProps {
  children: ReactNode;
  /** A line under the numbers. */
  footnote?: ReactNode;
}

export function Figures({ children, footnote }: FiguresProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={layout.wrap}>{children}</View>
      {footnote}
    </Card>
  );
}

export function Figure({ label, value, spoken, children }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={spoken ?? `${label}: ${value}`} style={styles.figure}>
      <AppText variant="title" tone="accent" maxFontSizeMultiplier={1.5}>
        {value}
      </AppText>
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  // As wide as each other, until large text needs more and they wrap.
  figure: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
