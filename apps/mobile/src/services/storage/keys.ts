/** The keys of stored format 1. */

import type { Records } from '@morning/rules';

export const FORMAT_VERSION = 1;

export const PREFIX = 'morning:';
export const FORMAT_KEY = `${PREFIX}format`;
export const PURCHASES_KEY = `${PREFIX}purchases`;
export const PURCHASE_MODE_KEY = `${PREFIX}purchaseMode`;
/** Present from the start of Delete all data to its end. */
export const DELETING_KEY = `${PREFIX}deleting`;

const STORED_NAMES: Partial<Record<keyof Records, string>> = {
  checkIns: 'checkIn',
  editDrafts: 'edit',
};

/** Sessions have a key for each month. */
export function keyOf(part: keyof Records, month?: string): string {
  return PREFIX + (STORED_NAMES[part] ?? part) + (month ? `:${month}` : '');
}

/** Takes the writes for a key while that key cannot be read. */
export function spareKeyOf(key: string): string {
  return `${key}:spare`;
}

export function mainKeyOf(key: string): string {
  return key.replace(/(:spare)+$/, '');
}

/** Holds, for good, the text that a damaged key had before it was next written. */
export function keptKeyOf(key: string, copy: number): string {
  return `${PREFIX}unreadable:${key.slice(PREFIX.length)}:${copy}`;
}

export function survivesDeletion(key: string): boolean {
  return [keyOf('entitlement'), PURCHASES_KEY, DELETING_KEY].includes(mainKeyOf(key));
}
