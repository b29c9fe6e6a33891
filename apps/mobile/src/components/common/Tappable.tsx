/** The base of every control: it has a role and a name, fits a thumb, and shows a press. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET } from '../../constants/theme';
import { choiceKeyProps } from './choiceKeys';
import { GuardedPressable } from './GuardedPressable';

interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  role: PressableProps['role'];
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tappable({ label, style, ...rest }: TappableProps): ReactElement {
  return (
    <GuardedPressable
      {...(rest.role !== 'button' && choiceKeyProps)}
      {...rest}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
