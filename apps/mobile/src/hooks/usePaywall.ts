/** The Paywall's prices, and buying or restoring from it. */

import type { PlanId } from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { WantedChoice } from '../constants/routes.types';
import { purchaseService } from '../services/purchases/purchaseService';
import type { Offering } from '../services/purchases/purchases.types';
import { buyPlan, usePurchaseStore } from '../store/purchaseStore';
import { changeSettings } from '../store/settingsActions';
import { showToasts } from '../store/toastStore';

export type { Offering };

interface Paywall {
  offerings: Offering[];
  isBuying: boolean;
  buy: (planId: PlanId) => void;
  /** Applies what the Paywall was opened for, and returns to the screen that opened it. */
  finish: () => void;
}

export function usePaywall(wanted: WantedChoice | undefined): Paywall {
  const navigation = useNavigation();
  const [offerings, setOfferings] = useState<Offering[]>([]);

  const loadPrices = useCallback(
    () =>
      purchaseService
        .getOfferings()
        .then(setOfferings, () => showToasts("Couldn't reach the store. Please try again later.")),
    [],
  );
  useEffect(() => void loadPrices(), [loadPrices]);

  function finish(): void {
    // A slow purchase can outlast the Paywall, and closing it applies nothing.
    if (!navigation.isFocused()) return;
    if (wanted) changeSettings(wanted);
    navigation.goBack();
  }

  async function buy(planId: PlanId): Promise<void> {
    // Nothing is bought before its price has been shown.
    if (!offerings.some(({ id }) => id === planId)) return loadPrices();
    const outcome = await buyPlan(planId);
    if (outcome === 'premium') {
      showToasts('Premium is unlocked');
      finish();
    } else if (outcome !== 'ignored') {
      showToasts("Couldn't complete the purchase. Nothing was changed.");
    }
  }

  return {
    offerings,
    isBuying: usePurchaseStore(({ busyWith }) => busyWith === 'buy'),
    buy,
    finish,
  };
}
