/** Follows the note, which is last on its page: above the keyboard, or still below the screen. */

import { useRef, useState, type Ref } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { spacing } from '../constants/theme';
import { useKeyboard } from './useKeyboard';

const FIRST_LINE_HEIGHT = 28;

interface NoteInView {
  pageProps: ScrollViewProps & { ref: Ref<ScrollView> };
  onNoteLayout: (event: LayoutChangeEvent) => void;
  /** The height left above the keyboard, while that is open. */
  room: number | undefined;
  isBelowScreen: boolean;
}

export function useNoteInView(): NoteInView {
  const isTyping = useKeyboard().isOpen;
  const page = useRef<ScrollView>(null);
  const heights = useRef({ page: Infinity, content: 0, note: Infinity, scrolled: 0 });
  const [room, setRoom] = useState<number>();
  const [isBelowScreen, setIsBelowScreen] = useState(false);

  function measured(changed: Partial<typeof heights.current>): void {
    const { page: shown, content, note, scrolled } = Object.assign(heights.current, changed);
    setIsBelowScreen(content - spacing.lg - note + FIRST_LINE_HEIGHT > scrolled + shown);
  }

  // The keyboard shortens the page from below.
  function resized(changed: Partial<typeof heights.current>): void {
    measured(changed);
    if (isTyping) page.current?.scrollToEnd({ animated: false });
  }

  return {
    pageProps: {
      ref: page,
      onLayout: ({ nativeEvent: { layout } }) => {
        if (isTyping) setRoom(layout.height);
        resized({ page: layout.height });
      },
      onContentSizeChange: (_, content) => resized({ content }),
      onScroll: ({ nativeEvent }) => measured({ scrolled: nativeEvent.contentOffset.y }),
      // Above 16, Android drops events, and never sends the last.
      scrollEventThrottle: 16,
    },
    onNoteLayout: ({ nativeEvent }) => measured({ note: nativeEvent.layout.height }),
    room: isTyping ? room : undefined,
    isBelowScreen,
  };
}
