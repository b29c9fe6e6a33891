/** The state of premium, and the actions that Settings and the Paywall share. */

import { purchaseService } from '../services/purchases/purchaseService';
import { transact, usePurchaseStore } from '../store/purchaseStore';
import { useRecordStore } from '../store/recordStore';
import { showToasts } from '../store/toastStore';
import { planText } from '../text/plans';

interface Premium {
  /** Such as "Annual · trial until 13 Jan 2027". */
  status: string;
  isRestoring: boolean;
  /** A purchase or a restore is under way. */
  isBusy: boolean;
  restore: () => void;
  manage: () => void;
}

function manage(): void {
  const text = "Couldn't open the app store. Subscriptions are managed there, on your phone.";
  purchaseService.openManagement().catch(() => showToasts({ kind: 'problem', text }));
}

export function usePremium(): Premium {
  const busyWith = usePurchaseStore((state) => state.busyWith);
  return {
    status: planText(useRecordStore((state) => state.entitlement)),
    isRestoring: busyWith === 'restore',
    isBusy: busyWith !== null,
    restore: () => transact('restore'),
    manage,
  };
}
