/** Touches with a place and a length, as a phone reports them. */

import { fireEvent } from '@testing-library/react-native';
import { wait } from './phone';

export const contact = (pageX = 100, pageY = 300) => ({
  nativeEvent: { pageX, pageY, timestamp: Date.now() },
});

export async function touch(element, { x = 100, y = 300, heldMs = 60 } = {}) {
  fireEvent(element, 'touchStart', contact(x, y));
  await wait(heldMs);
  fireEvent.press(element, contact(x, y));
  await wait();
}
