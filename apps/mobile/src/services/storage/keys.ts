/** The keys of stored format 1. */

export const FORMAT_VERSION = 1;

export const PREFIX = 'morning:';
export const FORMAT_KEY = `${PREFIX}format`;
export const SESSIONS_PREFIX = `${PREFIX}sessions:`;
export const ENTITLEMENT_KEY = `${PREFIX}entitlement`;
export const PURCHASES_KEY = `${PREFIX}purchases`;
export const PURCHASE_MODE_KEY = `${PREFIX}purchaseMode`;

/** Takes the writes for a key while that key cannot be read. */
export function spareKeyOf(key: string): string {
  return `${key}:spare`;
}

/** Holds, for good, the text that a damaged key had before it was next written. */
export function keptKeyOf(key: string, copy: number): string {
  return `${PREFIX}unreadable:${key.slice(PREFIX.length)}:${copy}`;
}
