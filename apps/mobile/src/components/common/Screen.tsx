/** The frame of a screen: its ground, the safe area, and any write that needs a retry. */

import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { useWriteProblem, type Problem } from '../../hooks/useStorageNotices';
import { useTheme } from '../../hooks/useTheme';
import { Notice } from './Notice';

interface ScreenProps {
  hasGradient?: boolean;
  /** The screen's own failed write, shown in place of the general notice. */
  problem?: Problem | null;
  children: ReactNode;
}

function WriteNotice({ problem }: Pick<ScreenProps, 'problem'>): ReactElement | null {
  const general = useWriteProblem();
  const shown = problem ?? general;
  if (!useIsFocused() || !shown) return null;
  return (
    <View style={styles.notice}>
      <Notice {...shown} />
    </View>
  );
}

export function Screen({ hasGradient = false, problem, children }: ScreenProps): ReactElement {
  const { page, gradient } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: page, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {hasGradient && <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />}
      <WriteNotice problem={problem} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
