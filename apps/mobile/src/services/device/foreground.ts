/** Whether the app is in front of the user. */

import { AppState } from 'react-native';

/** iOS reports `inactive` under Control Centre, which is still the foreground. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
