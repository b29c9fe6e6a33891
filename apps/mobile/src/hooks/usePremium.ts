/** The state of premium in words, and the actions that Settings and the Paywall share. */

import { entryOf, isUnverified, PLANS, type CachedEntitlement } from '@morning/rules';
import { dateText } from '../text/dates';
import { joinParts } from '../text/wording';
import { localDayOf, now } from '../services/clock/clock';
import { purchaseService } from '../services/purchases/purchaseService';
import { restorePurchases, usePurchaseStore } from '../store/purchaseStore';
import { useRecordStore } from '../store/recordStore';
import { showToasts } from '../store/toastStore';

const RESTORE_MESSAGES = {
  premium: 'Premium restored',
  notPremium: 'There is no purchase to restore.',
  failed: "Couldn't restore purchases. Please try again later.",
};

interface Premium {
  /** Such as "Annual · trial until 13 Jan 2027"; null without premium. */
  status: string | null;
  isLifetime: boolean;
  cannotVerify: boolean;
  isRestoring: boolean;
  /** Resolves to whether premium was restored. */
  restore: () => Promise<boolean>;
  manage: () => void;
}

function statusOf({ plan, expiresAt, inTrial }: CachedEntitlement): string {
  const until = expiresAt !== null && dateText(localDayOf(Date.parse(expiresAt)), 'date');
  return joinParts([
    plan ? entryOf(PLANS, plan).label : 'Active',
    until && `${inTrial ? 'trial until' : 'until'} ${until}`,
  ]);
}

async function restore(): Promise<boolean> {
  const outcome = await restorePurchases();
  if (outcome !== 'ignored') showToasts(RESTORE_MESSAGES[outcome]);
  return outcome === 'premium';
}

function manage(): void {
  purchaseService
    .openManagement()
    .catch(() =>
      showToasts("Couldn't open the app store. Subscriptions are managed there, on your phone."),
    );
}

export function usePremium(): Premium {
  const entitlement = useRecordStore((state) => state.entitlement);
  return {
    status: entitlement?.premium ? statusOf(entitlement) : null,
    isLifetime: entitlement?.premium === true && entitlement.plan === 'lifetime',
    cannotVerify: isUnverified(entitlement, now()),
    isRestoring: usePurchaseStore(({ busyWith }) => busyWith === 'restore'),
    restore,
    manage,
  };
}
