/** A large card that is ticked by a tap anywhere on it. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCardStyle } from './Card';
import { CheckMark, type CheckMarkProps } from './CheckMark';
import { layout } from './layout';
import { Tappable } from './Tappable';

interface CheckRowProps extends CheckMarkProps {
  label: string;
  accessibilityHint?: string;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function CheckRow({ isChecked, tone, children, ...rest }: CheckRowProps): ReactElement {
  return (
    <Tappable
      {...rest}
      aria-checked={isChecked}
      style={[useCardStyle(isChecked, tone), layout.row, styles.row, isChecked && styles.checked]}
    >
      {children}
      <CheckMark role={rest.role} isChecked={isChecked} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: spacing.sm },
  // Makes up for the heavier border, so that nothing moves.
  checked: { paddingVertical: spacing.sm - 1 },
});
