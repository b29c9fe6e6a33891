/** Calls to the purchase service. Only a successful reply changes the cached entitlement. */

import type { Entitlement, PlanId } from '@morning/rules';
import { create } from 'zustand';
import { now } from '../services/clock/clock';
import { purchaseService } from '../services/purchases/purchaseService';
import { boughtText } from '../text/plans';
import { changeRecords } from './persistence';
import { showToasts } from './toastStore';

/** The plan to buy, or a restore. */
type Transaction = PlanId | 'restore';

interface PurchaseState {
  busyWith: Transaction | null;
  /** The reply to the latest transaction that got one. */
  lastReply: Entitlement | null;
}

export const usePurchaseStore = create<PurchaseState>(() => ({ busyWith: null, lastReply: null }));

function cache(entitlement: Entitlement): void {
  const checkedAt = new Date(now()).toISOString();
  changeRecords(() => ({ entitlement: { ...entitlement, checkedAt } }));
}

export async function refreshEntitlement(): Promise<void> {
  const { lastReply } = usePurchaseStore.getState();
  const reply = await purchaseService.getEntitlement().catch(() => null);
  // A reply that was asked for before a purchase must not undo it.
  if (reply && lastReply === usePurchaseStore.getState().lastReply) cache(reply);
}

function outcomeText(transaction: Transaction, reply: Entitlement | null): string {
  if (transaction !== 'restore') {
    return reply?.premium
      ? boughtText(reply)
      : "Couldn't complete the purchase. Nothing was changed.";
  }
  if (!reply) return "Couldn't restore purchases. Please try again later.";
  return reply.premium ? 'Premium restored' : 'There is no purchase to restore.';
}

export async function transact(transaction: Transaction): Promise<void> {
  if (usePurchaseStore.getState().busyWith) return;
  usePurchaseStore.setState({ busyWith: transaction });
  const call =
    transaction === 'restore' ? purchaseService.restore() : purchaseService.purchase(transaction);
  const reply = await call.catch(() => null);
  if (reply) cache(reply);
  usePurchaseStore.setState({ busyWith: null, ...(reply && { lastReply: reply }) });
  showToasts({ kind: reply?.premium ? 'done' : 'problem', text: outcomeText(transaction, reply) });
}
