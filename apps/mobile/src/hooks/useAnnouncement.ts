/** Has a screen reader speak what appears or changes. On the web, live regions do this. */

import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announce(message: string): void {
  if (Platform.OS === 'web') return;
  // Unless it is queued, VoiceOver cuts it off when the screen changes.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}

/** For text in an `aria-live` view, which only iOS ignores. */
export function useChangeAnnouncement(text: string): void {
  const last = useRef(text);
  useEffect(() => {
    if (text !== last.current && Platform.OS === 'ios') announce(text);
    last.current = text;
  }, [text]);
}
