/** Darkens the app after a while without a touch. Touches pass through, and brighten it. */

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useDimming } from '../../hooks/useDimming';
import { onTouchDown } from '../../hooks/useTapGuard';
import { layout } from '../common/layout';

interface DimmerProps {
  children: ReactNode;
}

function keepFromDimmer(event: { stopPropagation(): void }): void {
  event.stopPropagation();
}

export function Dimmer({ children }: DimmerProps): ReactElement {
  const wake = useDimming();
  return (
    <View style={layout.fill} onFocus={wake} {...onTouchDown(wake)}>
      {children}
    </View>
  );
}

/** For a control that works in the dark. */
export function StaysDim({ children }: DimmerProps): ReactElement {
  return (
    <View onFocus={keepFromDimmer} {...onTouchDown(keepFromDimmer)}>
      {children}
    </View>
  );
}
