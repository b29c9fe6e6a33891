/** The activity that Stats has chosen, and bringing its card into view. */

import type { ActivityId } from '@morning/rules';
import { useEffect, useRef, useState, type Ref } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface ChosenActivity {
  activity: ActivityId | null;
  choose: (activity: ActivityId | null) => void;
  /** Chooses it, and scrolls to its card. */
  reveal: (activity: ActivityId) => void;
  page: Ref<ScrollView>;
  onLayoutAboveCard: (event: LayoutChangeEvent) => void;
}

export function useChosenActivity(): ChosenActivity {
  const [chosen, setChosen] = useState<{ activity: ActivityId | null; reveals?: true }>();
  const page = useRef<ScrollView>(null);
  const heightAboveCard = useRef(0);
  // Once the card is there, or the page might be too short to scroll that far.
  useEffect(() => {
    if (chosen?.reveals) page.current?.scrollTo({ y: heightAboveCard.current, animated: false });
  }, [chosen]);
  return {
    activity: chosen?.activity ?? null,
    choose: (activity) => setChosen({ activity }),
    reveal: (activity) => setChosen({ activity, reveals: true }),
    page,
    onLayoutAboveCard: ({ nativeEvent }) => (heightAboveCard.current = nativeEvent.layout.height),
  };
}
