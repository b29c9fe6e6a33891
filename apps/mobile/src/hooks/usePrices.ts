/** The plans' prices, asked for when the Paywall opens and again on request. */

import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { purchaseService } from '../services/purchases/purchaseService';
import type { Offering } from '../services/purchases/purchases.types';
import { refreshEntitlement } from '../store/purchaseStore';
import { showToasts } from '../store/toastStore';

export interface Prices {
  offerings: Offering[];
  isLoading: boolean;
  /** The last answer had no prices. It stays so during the next try. */
  haveFailed: boolean;
  retry: () => void;
}

export function usePrices(): Prices {
  const navigation = useNavigation();
  const [offerings, setOfferings] = useState<Offering[]>();
  const [isLoading, setIsLoading] = useState(true);

  const load = useCallback(async () => {
    setIsLoading(true);
    void refreshEntitlement();
    const answer = await purchaseService.getOfferings().catch(() => []);
    setOfferings(answer);
    setIsLoading(false);
    if (answer.length === 0 && navigation.isFocused()) {
      showToasts({ kind: 'problem', text: "Couldn't reach the store." });
    }
  }, [navigation]);
  useEffect(() => void load(), [load]);

  return {
    offerings: offerings ?? [],
    isLoading,
    haveFailed: offerings?.length === 0,
    retry: load,
  };
}
