/** The toasts, for the layers that reach a store only through a hook. */

export { clearToasts, useToastStore, type Toast } from '../store/toastStore';
