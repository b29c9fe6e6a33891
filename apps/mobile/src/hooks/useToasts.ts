/** The toasts that are showing, and clearing them once the user has moved on. */

import { useToastStore, type Toast } from '../store/toastStore';

export { clearToasts, type Toast } from '../store/toastStore';

export function useToasts(): Toast[] {
  return useToastStore((state) => state.toasts);
}
