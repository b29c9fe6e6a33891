/** A share of a whole. The figures stand beside it, so screen readers skip it. */

import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  count: number;
  outOf: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  count,
  outOf,
  tone = 'accent',
  style,
}: ProgressBarProps): ReactElement {
  const theme = useTheme();
  return (
    <Bar
      aria-hidden
      animated={false}
      progress={count && count / outOf}
      width={null}
      height={8}
      borderWidth={0}
      color={theme[tone]}
      unfilledColor={theme.tint}
      style={style}
    />
  );
}
