/** Reading and changing settings, some of which only premium unlocks. */

import { freezesLeft, isLocked, monthOf, type Gated, type Settings } from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { WantedChoice } from '../constants/routes.types';
import { useRecordStore } from '../store/recordStore';
import { changeSettings, deleteAllData } from '../store/settingsActions';
import { showToasts } from '../store/toastStore';
import { useSetting } from './useRecords';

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
  const entitlement = useRecordStore((state) => state.records.entitlement);
  return {
    isChoiceLocked: (choice) => isLocked(choice, entitlement),
    choose: (choice, wanted) => {
      if (isLocked(choice, entitlement)) navigation.navigate('Paywall', { wanted });
      else changeSettings(wanted);
    },
  };
}

export function useFreezesLeft(): number {
  return useRecordStore(({ records, today }) => freezesLeft(records.freezes, monthOf(today)));
}

export function useDeleteAll(onDeleted: () => void): { deleteAll: () => void; hasFailed: boolean } {
  const navigation = useNavigation();
  const [hasFailed, setHasFailed] = useState(false);
  async function deleteAll(): Promise<void> {
    if (!(await deleteAllData())) return setHasFailed(true);
    onDeleted();
    // A new set of tabs, so that no filter, month or notice outlives the data.
    navigation.getParent()?.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    showToasts('All data deleted');
  }
  return { deleteAll, hasFailed };
}
