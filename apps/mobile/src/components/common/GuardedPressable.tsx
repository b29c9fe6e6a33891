/** The app's only Pressable, so that no control is left open to a stray second tap. */

import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useClearStaleToasts } from '../../hooks/useToasts';

export function GuardedPressable({ onPress, ...rest }: PressableProps): ReactElement {
  const { touchProps, counts } = useTapGuard();
  const clearStaleToasts = useClearStaleToasts();
  function press(event: GestureResponderEvent): void {
    if (!counts(event)) return;
    // The user has moved on, and a toast must not seem to speak of what comes next.
    clearStaleToasts();
    onPress?.(event);
  }
  return <Pressable {...rest} {...touchProps} onPress={press} />;
}

/** Room for a finger that keyboards and screen readers skip, as they have a control of their own. */
export function TouchArea(props: PressableProps): ReactElement {
  return <GuardedPressable {...props} accessible={false} aria-hidden tabIndex={-1} />;
}
