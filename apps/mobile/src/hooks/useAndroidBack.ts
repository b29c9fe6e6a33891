/** Takes over Android's Back button on a screen that only the records may close. */

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

// Not a BackHandler: at launch the navigator registers its own later, and would be asked first.
export function useAndroidBack(onBack: () => void): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        // The app's own exit is a reset.
        if (event.data.action.type === 'RESET') return;
        event.preventDefault();
        onBack();
      }),
    [navigation, onBack],
  );
}
