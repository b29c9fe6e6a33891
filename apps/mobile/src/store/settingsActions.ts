/** Changing settings, and deleting all data. */

import type { Settings } from '@morning/rules';
import { catchUpWithClock } from './clockActions';
import { changeRecords, eraseRecords } from './persistence';

export function changeSettings(changed: Partial<Settings>): void {
  changeRecords(({ settings }) => ({ settings: { ...settings, ...changed } }));
}

export function deleteAllData(): void {
  eraseRecords();
  catchUpWithClock();
}
