/** How much of the screen's foot is covered, by the keyboard or else by the system's bar. */

import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';

// KeyboardAvoidingView settles too late to scroll by on iOS, and can leave a gap on Android.
export function useKeyboard(): { isOpen: boolean; coveredHeight: number } {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const tense = IS_IOS ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${tense}Show`, (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${tense}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // Android leaves its navigation bar out of the keyboard's height.
  return { isOpen: height > 0, coveredHeight: IS_IOS ? Math.max(height, bottom) : height + bottom };
}
