/** Keeps the screen on. A refusal is ignored: the timer does not depend on the screen. */

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForeground } from './foreground';

let lastCall: Promise<unknown> = Promise.resolve();

/** A release that overtook a hold still under way would leave the screen on for good. */
function inTurn(call: () => Promise<void>): void {
  lastCall = lastCall.then(() => call()).catch(() => undefined);
}

function hold(): void {
  inTurn(activateKeepAwakeAsync);
}

/** Returns the function that lets the screen sleep again. */
export function keepScreenAwake(): () => void {
  hold();
  // A browser drops the lock whenever the page is hidden.
  const stopWatching = onForeground(hold);
  return () => {
    stopWatching();
    inTurn(deactivateKeepAwake);
  };
}
