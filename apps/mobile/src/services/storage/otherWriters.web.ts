/** Tells when another browser tab has changed the stored records. */

export function onOtherWriter(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
