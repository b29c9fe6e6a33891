/** Keeps the second half of a double tap from pressing whatever the first half uncovered. */

import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 12;

let firstTap: { x: number; y: number; at: number } | null = null;

// Presses by keyboard or screen reader may come with no position.
type Press = GestureResponderEvent | undefined;

export function expectSecondTap(press: Press): void {
  const { pageX, pageY } = press?.nativeEvent ?? {};
  firstTap = pageX && pageY ? { x: pageX, y: pageY, at: performance.now() } : null;
}

export function isSecondTap(press: Press): boolean {
  if (!firstTap || !press || performance.now() - firstTap.at > DOUBLE_TAP_MS) return false;
  const { pageX, pageY } = press.nativeEvent;
  return Math.hypot(pageX - firstTap.x, pageY - firstTap.y) <= DOUBLE_TAP_DISTANCE;
}
