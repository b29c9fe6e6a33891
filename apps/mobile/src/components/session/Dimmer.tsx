/** Darkens what it holds after a while without a touch. Touches pass through, and brighten it. */

import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { DIMMED_PALETTE } from '../../constants/theme';
import { useIdle } from '../../hooks/useIdle';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { layout } from '../common/layout';

const DIM_AFTER_MS = 30_000;

interface DimmerProps {
  children: ReactNode;
}

export function Dimmer({ children }: DimmerProps): ReactElement {
  const theme = useTheme();
  const { isIdle, wake } = useIdle(DIM_AFTER_MS);
  return (
    <View
      style={layout.fill}
      onFocus={wake}
      onStartShouldSetResponderCapture={() => {
        wake();
        return false;
      }}
    >
      {isIdle && <StatusBar style="light" />}
      <ThemeContext value={isIdle ? DIMMED_PALETTE : theme}>{children}</ThemeContext>
    </View>
  );
}
