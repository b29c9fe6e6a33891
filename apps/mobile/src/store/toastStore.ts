/** Short messages. They stack, so that two at once can both be read. */

import { create } from 'zustand';

const TOAST_MS = 6000;

export const useToastStore = create<{ messages: string[] }>(() => ({ messages: [] }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function clearToasts(): void {
  clearTimeout(timer);
  useToastStore.setState({ messages: [] });
}

/** Replaces whatever is showing. */
export function showToasts(...messages: string[]): void {
  clearTimeout(timer);
  useToastStore.setState({ messages });
  timer = setTimeout(clearToasts, TOAST_MS);
}
