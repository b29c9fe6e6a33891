/** The Paywall's plans, and buying from it. */

import { isUnverified, type PlanId } from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { WantedChoice } from '../constants/routes.types';
import { now } from '../services/clock/clock';
import { transact, usePurchaseStore } from '../store/purchaseStore';
import { useRecordStore } from '../store/recordStore';
import { changeSettings } from '../store/settingsActions';
import { offerText, purchaseEffectText } from '../text/plans';
import { useLeave } from './useLeave';
import { usePrices, type Prices } from './usePrices';

export interface PlanChoice {
  prices: Prices;
  plan: PlanId;
  choosePlan: (plan: PlanId) => void;
  heldPlan: PlanId | null;
  isBuying: boolean;
}

interface MainAction {
  title: string;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
}

interface Paywall extends PlanChoice {
  cannotVerify: boolean;
  /** What Buy costs, and what it will do to a plan that is held. */
  terms: string[];
  action: MainAction;
}

export function usePaywall(wanted: WantedChoice | undefined): Paywall {
  const navigation = useNavigation();
  const leave = useLeave();
  const prices = usePrices();
  const held = useRecordStore(({ entitlement }) => (entitlement?.premium ? entitlement : null));
  const busyWith = usePurchaseStore((state) => state.busyWith);
  const buying = busyWith === 'restore' ? null : busyWith;
  const [plan, choosePlan] = useState(buying ?? held?.plan ?? 'annual');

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

  function offer(): Pick<Paywall, 'terms' | 'action'> {
    if (held?.plan === 'lifetime') return { terms: [], action: { title: 'Done', onPress: leave } };
    if (prices.haveFailed) {
      return {
        terms: [],
        action: { title: 'Try again', onPress: prices.retry, busy: prices.isLoading },
      };
    }
    const offering = prices.offerings.find(({ id }) => id === plan);
    const effect = held ? [purchaseEffectText(plan, held, now())] : [];
    return {
      terms: offering ? [offerText(offering), ...effect] : [],
      action: {
        title: 'Buy',
        // A tap on a Paywall that is sliding away would buy again.
        onPress: () => navigation.isFocused() && transact(plan),
        busy: buying !== null,
        disabled: !offering || busyWith === 'restore',
      },
    };
  }

  return {
    ...offer(),
    prices,
    plan,
    choosePlan,
    heldPlan: held?.plan ?? null,
    isBuying: buying !== null,
    cannotVerify: isUnverified(held, now()),
  };
}
