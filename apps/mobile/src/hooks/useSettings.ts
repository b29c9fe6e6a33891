/** Reading and changing settings, some of which only premium unlocks. */

import { freezesLeft, isLocked, monthOf, type Gated, type Settings } from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import type { WantedChoice } from '../constants/routes.types';
import { useRecordStore } from '../store/recordStore';
import { changeSettings, deleteAllData } from '../store/settingsActions';
import { useDayRecords, useSetting, useToday } from './useRecords';

interface GatedChoices {
  isChoiceLocked: (choice: Gated) => boolean;
  /** Applies the choice, or opens the Paywall for it. */
  choose: (choice: Gated, wanted: WantedChoice) => void;
}

export function useEditableSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  return [useSetting(name), (value) => changeSettings({ [name]: value })];
}

export function useGatedChoices(): GatedChoices {
  const navigation = useNavigation();
  const entitlement = useRecordStore((state) => state.entitlement);
  return {
    isChoiceLocked: (choice) => isLocked(choice, entitlement),
    choose: (choice, wanted) => {
      if (isLocked(choice, entitlement)) navigation.navigate('Paywall', { wanted });
      else changeSettings(wanted);
    },
  };
}

export function useFreezesLeft(): number {
  const today = useToday();
  return freezesLeft(useDayRecords(), monthOf(today), today);
}

export function useDeleteAll(): () => void {
  const navigation = useNavigation();
  return () => {
    deleteAllData();
    // A new set of tabs, so that no filter, month or dialog outlives the data.
    navigation.getParent()?.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  };
}
