/** The terms of the plans: one trial, then the plan's period, then a lapse. */

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { entryOf, PLANS, type PlanId } from './catalog';
import type { Entitlement } from './records.types';

export const TRIAL_DAYS = 7;

const NEVER_BOUGHT: Entitlement = { premium: false, plan: null, expiresAt: null, inTrial: false };

export function hasTrial(plan: PlanId, record: Entitlement | null): boolean {
  return plan !== 'lifetime' && !record?.plan;
}

function paidPeriod(plan: PlanId, from: number): Entitlement {
  const { months } = entryOf(PLANS, plan);
  const expiresAt = months === null ? null : addMonths(from, months).toISOString();
  return { premium: true, plan, expiresAt, inTrial: false };
}

export function entitlementAt(record: Entitlement | null, now: number): Entitlement {
  const { premium, plan, expiresAt, inTrial } = record ?? NEVER_BOUGHT;
  if (expiresAt === null || now < Date.parse(expiresAt))
    return { premium, plan, expiresAt, inTrial };
  if (inTrial && plan) return entitlementAt(paidPeriod(plan, Date.parse(expiresAt)), now);
  return { premium: false, plan, expiresAt, inTrial: false };
}

/** A purchase never shortens what is held: it follows the trial, or the paid period. */
export function afterBuying(plan: PlanId, record: Entitlement | null, now: number): Entitlement {
  if (hasTrial(plan, record)) {
    return {
      premium: true,
      plan,
      expiresAt: addDays(now, TRIAL_DAYS).toISOString(),
      inTrial: true,
    };
  }
  const held = entitlementAt(record, now);
  if (!held.premium || plan === 'lifetime') return paidPeriod(plan, now);
  if (held.expiresAt === null) return held;
  return held.inTrial ? { ...held, plan } : paidPeriod(plan, Date.parse(held.expiresAt));
}
