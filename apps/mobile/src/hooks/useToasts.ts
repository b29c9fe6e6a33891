/** The toasts that are showing, and clearing them once the user has moved on. */

import { useId } from 'react';
import { clearToasts, useToastStore, type Toast } from '../store/toastStore';

export { clearToasts, type Toast };

let lastUsed: string | undefined;

export function useToasts(): Toast[] {
  return useToastStore((state) => state.toasts);
}

/** For a control to call as it acts. A repeated tap leaves the word that the first one worked. */
export function useClearStaleToasts(): () => void {
  const control = useId();
  return () => {
    const isRetry = useToastStore.getState().toasts.some(({ kind }) => kind === 'problem');
    if (control !== lastUsed || isRetry) clearToasts();
    lastUsed = control;
  };
}
