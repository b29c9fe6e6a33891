/** Lets the light back slowly after dimming. It takes no touches, so it holds nothing up. */

import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { DIMMED_PALETTE } from '../../constants/theme';
import { useVeilOpacity } from '../../hooks/useDimming';

export function Veil(): ReactElement | null {
  const opacity = useVeilOpacity();
  return opacity && <Animated.View style={[StyleSheet.absoluteFill, styles.veil, { opacity }]} />;
}

const styles = StyleSheet.create({
  veil: { zIndex: 2, backgroundColor: DIMMED_PALETTE.page, pointerEvents: 'none' },
});
