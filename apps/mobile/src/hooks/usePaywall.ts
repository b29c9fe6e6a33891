/** The Paywall's prices and plans, and buying from it. */

import { isUnverified, type PlanId } from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { WantedChoice } from '../constants/routes.types';
import { now } from '../services/clock/clock';
import { purchaseService } from '../services/purchases/purchaseService';
import type { Offering } from '../services/purchases/purchases.types';
import { refreshEntitlement, transact, usePurchaseStore } from '../store/purchaseStore';
import { useRecordStore } from '../store/recordStore';
import { changeSettings } from '../store/settingsActions';
import { showToasts } from '../store/toastStore';
import { purchaseEffectText } from '../text/plans';

export interface PlanChoice {
  offerings: Offering[];
  plan: PlanId;
  choosePlan: (plan: PlanId) => void;
  heldPlan: PlanId | null;
  isBuying: boolean;
}

interface Paywall extends PlanChoice {
  /** What Buy will do to the plan that is held. */
  effect: string | null;
  cannotVerify: boolean;
  buy: () => void;
}

export function usePaywall(wanted: WantedChoice | undefined): Paywall {
  const navigation = useNavigation();
  const held = useRecordStore(({ entitlement }) => (entitlement?.premium ? entitlement : null));
  const buying = usePurchaseStore(({ busyWith }) => (busyWith === 'restore' ? null : busyWith));
  const [offerings, setOfferings] = useState<Offering[]>([]);
  const [plan, choosePlan] = useState(buying ?? held?.plan ?? 'annual');

  useEffect(() => {
    void refreshEntitlement();
    purchaseService
      .getOfferings()
      .then(setOfferings, () =>
        showToasts({ kind: 'problem', text: "Couldn't reach the store. Please try again later." }),
      );
  }, []);

  // A slow purchase can outlast the Paywall that began it: whichever is open then is finished.
  useEffect(
    () =>
      usePurchaseStore.subscribe(({ lastReply }, before) => {
        if (lastReply === before.lastReply || !lastReply?.premium || !navigation.isFocused())
          return;
        if (wanted) changeSettings(wanted);
        navigation.goBack();
      }),
    [navigation, wanted],
  );

  return {
    offerings,
    plan,
    choosePlan,
    heldPlan: held?.plan ?? null,
    isBuying: buying !== null,
    effect: held && purchaseEffectText(plan, held, now()),
    cannotVerify: isUnverified(held, now()),
    // A tap on a Paywall that is sliding away would buy again.
    buy: () => navigation.isFocused() && transact(plan),
  };
}
