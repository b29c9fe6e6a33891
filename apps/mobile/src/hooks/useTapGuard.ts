/** Keeps the second half of a double tap from working a control that the first half uncovered. */

import { useId, useRef } from 'react';
import { Platform, type ViewProps } from 'react-native';

const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 24;

interface Tap {
  timeStamp: number;
  /** A press by keyboard or screen reader has no position. Only phones give `timestamp`. */
  nativeEvent?: { pageX?: number; pageY?: number; timestamp?: number };
  stopPropagation(): void;
}

type TouchProps = Pick<ViewProps, 'onPointerDown' | 'onTouchStart'>;

let lastTap: { control: string; x: number; y: number; at: number } | undefined;

/** The props that tell of a finger, or a mouse, going down on a view. */
export function onTouchDown(listener: (tap: Tap) => void): TouchProps {
  return Platform.OS === 'web' ? { onPointerDown: listener } : { onTouchStart: listener };
}

/** Gives the test of whether a tap on this control counts. */
export function useTapGuard(): (tap?: Tap) => boolean {
  const control = useId();
  return (tap) => {
    // The event's own time, since drawing the first tap's result can hold up the second.
    const { pageX: x, pageY: y, timestamp: at = tap?.timeStamp ?? 0 } = tap?.nativeEvent ?? {};
    if (!x || !y) return true;
    const isStray =
      lastTap !== undefined &&
      lastTap.control !== control &&
      at - lastTap.at <= DOUBLE_TAP_MS &&
      Math.hypot(x - lastTap.x, y - lastTap.y) <= SAME_SPOT;
    if (!isStray) lastTap = { control, x, y, at };
    return !isStray;
  };
}

/** The same guard for a text box or a switch, which acts without saying where it was tapped. */
export function useInputTapGuard(): { touchProps: TouchProps; didTapCount: () => boolean } {
  const counts = useTapGuard();
  const wasStray = useRef(false);
  return {
    touchProps: onTouchDown((tap) => (wasStray.current = !counts(tap))),
    didTapCount: () => {
      const didCount = !wasStray.current;
      wasStray.current = false;
      return didCount;
    },
  };
}
