/** The frame of a screen: its ground, the safe area, the toasts, and any write that needs a retry. */

import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { useWriteProblem } from '../../hooks/useStorageNotices';
import { useTheme } from '../../hooks/useTheme';
import { layout } from './layout';
import { Notice } from './Notice';
import { ToastHost } from './ToastHost';

interface ScreenProps {
  hasGradient?: boolean;
  /** Stays in reach while the rest scrolls, and no toast covers it. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ hasGradient = false, footer, children }: ScreenProps): ReactElement {
  const { page, gradient } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const problem = useWriteProblem();
  const frame = { backgroundColor: page, paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[layout.fill, frame, !isFocused && styles.covered]}>
      {hasGradient && <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />}
      {isFocused && problem && (
        <View style={styles.notice}>
          <Notice {...problem} />
        </View>
      )}
      <View style={layout.fill}>
        {children}
        {isFocused && <ToastHost />}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would let the keyboard reach a covered tab.
  covered: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: {} }),
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
