/** The theme, the system's bars, and the phone-width column that the app stands in. */

import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH } from '../../constants/theme';
import { useSystemColours } from '../../hooks/useSystemColours';
import { ThemeContext, usePaletteInForce } from '../../hooks/useTheme';
import { FontScaleContext } from './AppText';
import { Veil } from './Veil';

interface AppFrameProps {
  children: ReactNode;
}

export function AppFrame({ children }: AppFrameProps): ReactElement {
  const palette = usePaletteInForce();
  const { fontScale } = useWindowDimensions();
  useSystemColours(palette);
  return (
    <ThemeContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.window, { backgroundColor: palette.border }]}>
        <View role="main" style={[styles.column, { backgroundColor: palette.page }]}>
          <FontScaleContext value={fontScale}>{children}</FontScaleContext>
        </View>
        <Veil />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
