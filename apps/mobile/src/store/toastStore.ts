/** Short messages. They stack, so that two at once can both be read. */

import { create } from 'zustand';

const TOAST_MS = 6000;

export interface Toast {
  kind: 'done' | 'milestone' | 'problem';
  text: string;
}

export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function clearToasts(): void {
  clearTimeout(timer);
  if (useToastStore.getState().toasts.length > 0) useToastStore.setState({ toasts: [] });
}

/** Replaces whatever is showing. */
export function showToasts(...toasts: Toast[]): void {
  clearTimeout(timer);
  useToastStore.setState({ toasts });
  timer = setTimeout(clearToasts, TOAST_MS);
}
