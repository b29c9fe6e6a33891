/** Keeps the screen on. A refusal is ignored: the timer does not depend on the screen. */

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForeground } from './foreground';

function hold(): void {
  activateKeepAwakeAsync().catch(() => undefined);
}

/** Returns the function that lets the screen sleep again. */
export function keepScreenAwake(): () => void {
  hold();
  // A browser drops the lock whenever the page is hidden.
  const stopWatching = onForeground(hold);
  return () => {
    stopWatching();
    deactivateKeepAwake().catch(() => undefined);
  };
}
