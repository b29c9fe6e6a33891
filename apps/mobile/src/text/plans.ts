/** Plans in words: their prices, the one that is held, and what a purchase does to it. */

import {
  afterBuying,
  entryOf,
  PLANS,
  TRIAL_DAYS,
  type Entitlement,
  type PlanId,
} from '@morning/rules';
import { localDayOf } from '../services/clock/clock';
import type { Offering } from '../services/purchases/purchases.types';
import { dateText } from './dates';

const PERIODS: Record<PlanId, string> = {
  monthly: 'for one month',
  annual: 'for one year',
  lifetime: 'once',
};

function nameOf({ plan }: Entitlement): string {
  return plan ? entryOf(PLANS, plan).label : 'Premium';
}

function endOf({ expiresAt }: Entitlement): string | null {
  return expiresAt && dateText(localDayOf(Date.parse(expiresAt)), 'date');
}

export function priceText({ id, price, trialAvailable }: Offering): string {
  const cost = `${price} ${PERIODS[id]}`;
  return trialAvailable ? `${TRIAL_DAYS}-day free trial, then ${cost}` : cost;
}

export function offerText(offering: Offering): string {
  return `${entryOf(PLANS, offering.id).label}: ${priceText(offering)}.`;
}

export function boughtText(bought: Entitlement): string {
  const [name, end] = [nameOf(bought), endOf(bought)];
  if (!end) return `You have ${name}, which never ends`;
  return `You have ${name}${bought.inTrial ? ', on trial' : ''} until ${end}`;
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
