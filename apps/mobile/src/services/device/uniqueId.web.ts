/** Ids for new records. Browsers have no `randomUUID` on a plain-http address other than localhost. */

import { getRandomBytes } from 'expo-crypto';

export function uniqueId(): string {
  const hex = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
