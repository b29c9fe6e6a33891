/** Gives the theme to what the system draws: the window behind the app, and Android's buttons. */

import { setButtonStyleAsync } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { Palette } from '../constants/theme';

export function useSystemColours({ page, scheme }: Palette): void {
  useEffect(() => {
    // Either may be refused while Android has no Activity.
    void Promise.allSettled([
      setBackgroundColorAsync(page),
      Platform.OS === 'android' && setButtonStyleAsync(scheme === 'dark' ? 'light' : 'dark'),
    ]);
  }, [page, scheme]);
}
