/** The base of every control: it has a role and a name, fits a thumb, and shows a press. */

import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET } from '../../constants/theme';
import { choiceKeyProps } from './choiceKeys';
import { expectSecondTap, isSecondTap } from './secondTap';

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  role: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';
  label: string;
  onPress: () => void;
  /** Set where a press leaves the screen, and another control takes this one's place. */
  leavesScreen?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tappable({
  label,
  onPress,
  leavesScreen = false,
  style,
  ...rest
}: TappableProps): ReactElement {
  function handlePress(press: GestureResponderEvent): void {
    if (isSecondTap(press)) return;
    if (leavesScreen) expectSecondTap(press);
    onPress();
  }
  return (
    <Pressable
      {...(rest.role !== 'button' && choiceKeyProps)}
      {...rest}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.faded]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  faded: { opacity: 0.6 },
});
