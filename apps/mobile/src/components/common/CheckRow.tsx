/** A large card that is ticked by a tap anywhere on it. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MIN_TARGET, spacing } from '../../constants/theme';
import { useCardStyle } from './Card';
import { CheckMark, type CheckMarkProps } from './CheckMark';
import { layout } from './layout';
import { Tappable } from './Tappable';

// Below this height the rows are lower, so that what follows them shows on the first screenful.
const SHORT_SCREEN = 700;

interface CheckRowProps extends CheckMarkProps {
  label: string;
  accessibilityHint?: string;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function CheckRow({ isChecked, tone, children, ...rest }: CheckRowProps): ReactElement {
  const minHeight = MIN_TARGET + (useWindowDimensions().height < SHORT_SCREEN ? 0 : spacing.sm);
  return (
    <Tappable
      {...rest}
      aria-checked={isChecked}
      style={[
        useCardStyle(isChecked, tone),
        layout.row,
        styles.row,
        isChecked && styles.checked,
        { minHeight },
      ]}
    >
      {children}
      <CheckMark role={rest.role} isChecked={isChecked} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  // Makes up for the heavier border, so that nothing moves.
  checked: { paddingVertical: spacing.xs - 1 },
});
