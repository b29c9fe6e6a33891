/** The theme, the status bar, and the phone-width column that the app stands in. */

import { entryOf, THEMES } from '@morning/rules';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, PALETTES } from '../../constants/theme';
import { useSetting } from '../../hooks/useRecords';
import { ThemeContext } from '../../hooks/useTheme';

interface AppFrameProps {
  children: ReactNode;
}

export function AppFrame({ children }: AppFrameProps): ReactElement {
  const themeId = useSetting('themeId');
  const palette = PALETTES[themeId];
  return (
    <ThemeContext value={palette}>
      <StatusBar style={entryOf(THEMES, themeId).isDark ? 'light' : 'dark'} />
      <View style={[styles.window, { backgroundColor: palette.border }]}>
        <View role="main" style={[styles.column, { backgroundColor: palette.page }]}>
          {children}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
