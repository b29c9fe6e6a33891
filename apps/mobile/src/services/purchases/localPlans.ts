/** The terms of the local purchase service: one trial, then the plan's period, then a lapse. */

import { TRIAL_DAYS, type Entitlement, type PlanId } from '@morning/rules';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

export const LOCAL_PLANS: Record<PlanId, { price: string; months: number | null }> = {
  monthly: { price: '$2.99', months: 1 },
  annual: { price: '$19.99', months: 12 },
  lifetime: { price: '$49.99', months: null },
};

const NOT_PREMIUM: Entitlement = { premium: false, plan: null, expiresAt: null, inTrial: false };

export function hasTrial(plan: PlanId, record: Entitlement | null): boolean {
  return plan !== 'lifetime' && !record?.plan;
}

function paidPeriod(plan: PlanId, from: number): Entitlement {
  const { months } = LOCAL_PLANS[plan];
  const expiresAt = months === null ? null : addMonths(from, months).toISOString();
  return { premium: true, plan, expiresAt, inTrial: false };
}

export function afterBuying(plan: PlanId, record: Entitlement | null, now: number): Entitlement {
  // A subscription would only take a lifetime purchase away.
  if (record?.premium && record.plan === 'lifetime') return paidPeriod('lifetime', now);
  if (!hasTrial(plan, record)) return paidPeriod(plan, now);
  return { premium: true, plan, expiresAt: addDays(now, TRIAL_DAYS).toISOString(), inTrial: true };
}

export function entitlementAt(record: Entitlement | null, now: number): Entitlement {
  if (!record?.premium) return NOT_PREMIUM;
  const { plan, expiresAt, inTrial } = record;
  if (expiresAt === null || now < Date.parse(expiresAt)) {
    return { premium: true, plan, expiresAt, inTrial };
  }
  return inTrial && plan
    ? entitlementAt(paidPeriod(plan, Date.parse(expiresAt)), now)
    : { ...NOT_PREMIUM, plan, expiresAt };
}
