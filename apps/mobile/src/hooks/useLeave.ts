/** Goes back from a screen, once: a repeat would close the screen under it too. */

import { useNavigation } from '@react-navigation/native';

export function useLeave(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
