/** A thin bar that repeats a figure written beside it. */

import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';
import { useTheme } from '../../hooks/useTheme';

interface MeterProps {
  value: number;
  outOf: number;
}

export function Meter({ value, outOf }: MeterProps): ReactElement {
  const { accent, tint } = useTheme();
  return (
    <Bar
      aria-hidden
      animated={false}
      progress={value && value / outOf}
      width={null}
      height={8}
      borderWidth={0}
      color={accent}
      unfilledColor={tint}
    />
  );
}
