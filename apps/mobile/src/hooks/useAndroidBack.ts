/** Takes over Android's Back button on a screen that has nothing to go back to. */

import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
