/** Keeps a tab that is not showing out of the way of the one that is. */

import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { ThemeContext, useTheme } from '../hooks/useTheme';

interface TabSceneProps {
  children: ReactNode;
}

export function TabScene({ children }: TabSceneProps): ReactElement {
  const isFocused = useIsFocused();
  const theme = useTheme();
  // A hidden tab takes a new theme after the visible one has painted.
  const laterTheme = useDeferredValue(theme);
  return (
    <View style={[styles.scene, !isFocused && styles.hidden]}>
      <ThemeContext value={isFocused ? theme : laterTheme}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser would let the keyboard reach a covered tab. Unlike `display`, this keeps its place.
  hidden: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: {} }),
});
