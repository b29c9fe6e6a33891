/** Touches with a place and a length, as a phone reports them. */

import { fireEvent } from '@testing-library/react-native';
import { control, wait } from './phone';

export const contact = (pageX = 100, pageY = 300) => ({
  nativeEvent: { pageX, pageY, timestamp: Date.now() },
});

export async function touch(element, { x = 100, y = 300, heldMs = 60 } = {}) {
  fireEvent(element, 'touchStart', contact(x, y));
  await wait(heldMs);
  fireEvent.press(element, contact(x, y));
  await wait();
}

/** Taps one spot every 280 ms, on whichever button has that name by then. */
export async function tapQuickly(name: string | RegExp, times: number) {
  for (let taps = 0; taps < times; taps += 1) {
    await touch(control('button', name));
    await wait(220);
  }
  await wait(1000);
}
