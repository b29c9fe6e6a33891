/** A toast's life: it may wait for its change to be stored, and shows until the user moves on. */

import { create } from 'zustand';

const LONGEST_MS = 6000;

export interface Toast {
  kind: 'done' | 'milestone' | 'problem';
  text: string;
}

/** They stack, so that two at once can both be read. */
export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let waiting: Toast[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

/** For a tap on any control, or a screen that closes: no toast may seem to speak of what follows. */
export function clearToasts(): void {
  if (useToastStore.getState().toasts.length > 0) showToasts();
}

/** Replaces whatever is showing. */
export function showToasts(...toasts: Toast[]): void {
  clearTimeout(timer);
  useToastStore.setState({ toasts });
  timer = setTimeout(clearToasts, LONGEST_MS);
}

/** Call before a change. They replace an earlier change's word, but a milestone stays owed. */
export function holdUntilStored(...toasts: Toast[]): void {
  waiting = [...toasts, ...waiting.filter(({ kind }) => kind === 'milestone')];
}

export function takeWaitingToasts(): Toast[] {
  return waiting.splice(0);
}
