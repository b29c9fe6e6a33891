/** On a phone nothing else writes to the app's storage. The web twin listens to other tabs. */

export function onOtherWriter(_listener: () => void): () => void {
  return () => undefined;
}
