/** The plan that is held, and what a purchase will do to it, in words. */

import { afterBuying, entryOf, PLANS, type Entitlement, type PlanId } from '@morning/rules';
import { localDayOf } from '../services/clock/clock';
import { dateText } from './dates';

function nameOf({ plan }: Entitlement): string {
  return plan ? entryOf(PLANS, plan).label : 'Premium';
}

function endOf({ expiresAt }: Entitlement): string | null {
  return expiresAt && dateText(localDayOf(Date.parse(expiresAt)), 'date');
}

export function planText(held: Entitlement | null): string {
  if (!held) return 'Free';
  const end = endOf(held);
  if (!held.premium) return end ? `Free · ${nameOf(held)} ended ${end}` : 'Free';
  return end ? `${nameOf(held)} · ${held.inTrial ? 'trial until' : 'until'} ${end}` : nameOf(held);
}

export function purchaseEffectText(plan: PlanId, held: Entitlement, now: number): string {
  const bought = afterBuying(plan, held, now);
  const [name, end] = [nameOf(bought), endOf(bought)];
  if (!end) return `Buy replaces ${nameOf(held)} with ${name}, which never ends.`;
  if (!bought.inTrial) return `Buy adds ${name} to the end of your plan: premium until ${end}.`;
  if (plan === held.plan) return `${name} already follows your trial, so Buy changes nothing.`;
  return `Buy keeps your trial until ${end}. ${name} follows it, in place of ${nameOf(held)}.`;
}
