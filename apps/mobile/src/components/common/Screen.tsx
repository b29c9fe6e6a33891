/** The frame of a screen: its ground, the safe area, and any write that needs a retry. */

import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { useWriteProblem } from '../../hooks/useStorageNotices';
import { useTheme } from '../../hooks/useTheme';
import { Notice } from './Notice';

interface ScreenProps {
  hasGradient?: boolean;
  children: ReactNode;
}

export function Screen({ hasGradient = false, children }: ScreenProps): ReactElement {
  const { page, gradient } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const problem = useWriteProblem();
  const frame = { backgroundColor: page, paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, frame, !isFocused && styles.covered]}>
      {hasGradient && <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />}
      {isFocused && problem && (
        <View style={styles.notice}>
          <Notice {...problem} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // A browser would let the keyboard reach a covered tab.
  covered: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: {} }),
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
