/** Keeps the second half of a double tap from working a control that the first half uncovered. */

import { useId, useRef } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { clearToasts } from '../store/toastStore';

const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 24;
const IS_WEB = Platform.OS === 'web';

interface TouchEvent {
  timeStamp: number;
  /** A press by keyboard or screen reader has no position. Only phones give `timestamp`. */
  nativeEvent?: { pageX?: number; pageY?: number; timestamp?: number };
  stopPropagation(): void;
}

interface Contact {
  x: number;
  y: number;
  at: number;
}

type TouchProps = Pick<ViewProps, 'onPointerDown' | 'onPointerUp' | 'onTouchStart' | 'onTouchEnd'>;

/** Where and when the last tap that counted was lifted. */
let lastTap: (Contact & { control: string }) | undefined;
// Shared, since a browser gives a tap to whichever control is under the finger when it lifts.
let fingerDown: Contact | undefined;

function contactOf(event?: TouchEvent): Contact | undefined {
  // The event's own time, since drawing the first tap's result can hold up the second.
  const { pageX: x, pageY: y, timestamp: at = event?.timeStamp ?? 0 } = event?.nativeEvent ?? {};
  return x && y ? { x, y, at } : undefined;
}

function isSecondTap(down: Contact | undefined): boolean {
  if (!down || !lastTap) return false;
  return (
    down.at - lastTap.at <= DOUBLE_TAP_MS &&
    Math.hypot(down.x - lastTap.x, down.y - lastTap.y) <= SAME_SPOT
  );
}

function isStray(control: string, down: Contact | undefined): boolean {
  return isSecondTap(down) && lastTap?.control !== control;
}

function beginTap(event: TouchEvent): void {
  fingerDown = contactOf(event);
}

/** Gives whether the tap counts. */
function endTap(control: string, event?: TouchEvent): boolean {
  const lift = contactOf(event);
  const down = lift && (fingerDown ?? lift);
  const counts = !isStray(control, down);
  // A double tap leaves the word that its first half worked.
  if (!isSecondTap(down)) clearToasts();
  fingerDown = undefined;
  if (lift && counts) lastTap = { ...lift, control };
  return counts;
}

/** The props that tell of a finger, or a mouse, going down on a view. */
export function onTouchDown(listener: (event: TouchEvent) => void): TouchProps {
  return IS_WEB ? { onPointerDown: listener } : { onTouchStart: listener };
}

export function useTapGuard(): { touchProps: TouchProps; counts: (press?: TouchEvent) => boolean } {
  const control = useId();
  return { touchProps: onTouchDown(beginTap), counts: (press) => endTap(control, press) };
}

/** The same guard for a text box or a switch, which acts without saying where it was tapped. */
export function useInputTapGuard(): { touchProps: TouchProps; didTapCount: () => boolean } {
  const control = useId();
  const wasStray = useRef(false);
  return {
    touchProps: {
      ...onTouchDown((event) => {
        beginTap(event);
        wasStray.current = isStray(control, fingerDown);
      }),
      [IS_WEB ? 'onPointerUp' : 'onTouchEnd']: (event: TouchEvent) => endTap(control, event),
    },
    didTapCount: () => {
      const didCount = !wasStray.current;
      wasStray.current = false;
      return didCount;
    },
  };
}
