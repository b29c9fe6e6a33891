/** The toasts that are showing. */

import { useToastStore } from '../store/toastStore';

export function useToasts(): string[] {
  return useToastStore((state) => state.messages);
}
