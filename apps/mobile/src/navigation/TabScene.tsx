/** Gets a hidden tab ready in the background, and keeps it out of the way of the one in view. */

import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Themed } from '../components/common/Themed';

interface TabSceneProps {
  children: ReactNode;
}

export function TabScene({ children }: TabSceneProps): ReactElement {
  const isFocused = useIsFocused();
  const isPastFirstPaint = useDeferredValue(true, false);
  return (
    <View style={[styles.scene, !isFocused && styles.hidden]}>
      {(isFocused || isPastFirstPaint) && <Themed isHidden={!isFocused}>{children}</Themed>}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser would go on styling a covered tab, and let the keyboard reach it.
  hidden: Platform.select({
    web: { visibility: 'hidden', contentVisibility: 'hidden' } as ViewStyle,
    default: {},
  }),
});
