/** Calls to the purchase service. Only a successful reply changes the cached entitlement. */

import type { Entitlement, PlanId } from '@morning/rules';
import { create } from 'zustand';
import { now } from '../services/clock/clock';
import { purchaseService } from '../services/purchases/purchaseService';
import { changeRecords } from './persistence';

type Transaction = 'buy' | 'restore';
type TransactionOutcome = 'premium' | 'notPremium' | 'failed' | 'ignored';

export const usePurchaseStore = create<{ busyWith: Transaction | null }>(() => ({
  busyWith: null,
}));

let transactionsDone = 0;

function cache(entitlement: Entitlement): void {
  const checkedAt = new Date(now()).toISOString();
  changeRecords(() => ({ entitlement: { ...entitlement, checkedAt } }));
}

export async function refreshEntitlement(): Promise<void> {
  const doneBefore = transactionsDone;
  const reply = await purchaseService.getEntitlement().catch(() => null);
  // A reply that was asked for before a purchase must not undo it.
  if (reply && doneBefore === transactionsDone) cache(reply);
}

async function transact(
  kind: Transaction,
  call: () => Promise<Entitlement>,
): Promise<TransactionOutcome> {
  if (usePurchaseStore.getState().busyWith) return 'ignored';
  usePurchaseStore.setState({ busyWith: kind });
  const reply = await call().catch(() => null);
  usePurchaseStore.setState({ busyWith: null });
  if (!reply) return 'failed';
  transactionsDone += 1;
  cache(reply);
  return reply.premium ? 'premium' : 'notPremium';
}

export function buyPlan(planId: PlanId): Promise<TransactionOutcome> {
  return transact('buy', () => purchaseService.purchase(planId));
}

export function restorePurchases(): Promise<TransactionOutcome> {
  return transact('restore', () => purchaseService.restore());
}
