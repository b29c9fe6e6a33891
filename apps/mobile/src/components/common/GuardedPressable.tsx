/** The app's only Pressable, so that no control is left open to a stray second tap. */

import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Pressable, type PressableProps } from 'react-native';
import { useTapGuard } from '../../hooks/useTapGuard';

export function GuardedPressable({ onPress, ...rest }: PressableProps): ReactElement {
  const { touchProps, counts } = useTapGuard();
  return (
    <Pressable {...rest} {...touchProps} onPress={(event) => counts(event) && onPress?.(event)} />
  );
}

/** Room for a finger that keyboards and screen readers skip, as they have a control of their own. */
export function TouchArea(props: PressableProps): ReactElement {
  return <GuardedPressable {...props} accessible={false} aria-hidden tabIndex={-1} />;
}
