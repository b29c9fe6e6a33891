/** Gets a hidden tab ready in the background, and keeps it out of the way of the one in view. */

import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Palette } from '../constants/theme';
import { ThemeContext, useTheme } from '../hooks/useTheme';

interface TabSceneProps {
  children: ReactNode;
}

export function TabScene({ children }: TabSceneProps): ReactElement {
  const isFocused = useIsFocused();
  const theme = useTheme();
  // A hidden tab is first drawn, and takes a new theme, after the one in view has painted.
  const laterTheme = useDeferredValue<Palette | null>(theme, null);
  const palette = isFocused ? theme : laterTheme;
  return (
    <View style={[styles.scene, !isFocused && styles.hidden]}>
      {palette && <ThemeContext value={palette}>{children}</ThemeContext>}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser would go on styling a covered tab, and let the keyboard reach it.
  hidden: Platform.select({
    web: { visibility: 'hidden', contentVisibility: 'hidden' } as ViewStyle,
    default: {},
  }),
});
