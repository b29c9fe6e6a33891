/** What premium unlocks, and how long its cached status is trusted. */

import { MS_PER_DAY } from './days';
import type { CachedEntitlement } from './records.types';

const TRUST_MS = 7 * MS_PER_DAY;

export interface Gated {
  premium: boolean;
}

/** The cache alone decides, however old it is: only the purchase service can end premium. */
export function isLocked(feature: Gated, entitlement: CachedEntitlement | null): boolean {
  return feature.premium && !entitlement?.premium;
}

export function isUnverified(entitlement: CachedEntitlement | null, now: number): boolean {
  return entitlement?.premium === true && now - Date.parse(entitlement.checkedAt) > TRUST_MS;
}
