/** Dimming, and the veil that lifts slowly afterwards. */

import { useEffect } from 'react';
import { Animated, Platform } from 'react-native';
import { onForeground } from '../services/device/foreground';
import { brighten, brightenForAWhile, useLight } from '../store/lightStore';

const BRIGHTEN_MS = 1500;
const DARKEST_VEIL = 0.9;

const veilOpacity = new Animated.Value(0);

useLight.subscribe((light) => {
  if (light === 'dimmed') veilOpacity.setValue(DARKEST_VEIL);
  if (light !== 'brightening') return;
  Animated.timing(veilOpacity, {
    toValue: 0,
    duration: BRIGHTEN_MS,
    useNativeDriver: Platform.OS !== 'web',
  }).start(({ finished }) => finished && useLight.setState('bright'));
});

export function useVeilOpacity(): Animated.Value | null {
  return useLight() === 'brightening' ? veilOpacity : null;
}

/** Dims the app while the caller is on screen and untouched. Gives the function for a touch. */
export function useDimming(): () => void {
  useEffect(() => {
    brightenForAWhile();
    const stopWatching = onForeground(brightenForAWhile);
    return () => {
      stopWatching();
      brighten();
    };
  }, []);
  return brightenForAWhile;
}
