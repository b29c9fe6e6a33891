/** Changing settings, and deleting all data. */

import type { Settings } from '@morning/rules';
import { put } from '../services/storage/changes';
import { settingsSlot } from '../services/storage/slots';
import { applyThenSave, eraseEverything } from './persistence';
import { bringUpToDate } from './reviewActions';

export function changeSettings(changed: Partial<Settings>): void {
  applyThenSave(put(settingsSlot, changed));
}

export async function deleteAllData(): Promise<boolean> {
  const isErased = await eraseEverything();
  if (isErased) bringUpToDate();
  return isErased;
}
