/** What the user has to be told about reads and writes that failed. */

import { dateText } from '../constants/wording';
import type { ReadFault } from '../services/storage/storage.types';
import { acknowledgeDamage, openRecords } from '../store/lifecycle';
import { retryWrites } from '../store/persistence';
import { useRecordStore } from '../store/recordStore';

export interface Problem {
  message: string;
  action: { title: string; onPress: () => void };
}

const MAX_NAMED = 3;

export function retryable(message: string, onPress: () => void): Problem {
  return { message, action: { title: 'Try again', onPress } };
}

function namesOf(faults: readonly ReadFault[], health: ReadFault['health']): string {
  const names = faults
    .filter((fault) => fault.health === health)
    .map(({ slot }) =>
      slot.month ? `sessions of ${dateText(slot.month, 'monthAndYear')}` : slot.label,
    );
  const more = names.length - MAX_NAMED;
  return names.slice(0, MAX_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export function useWriteProblem(): Problem | null {
  const hasUnsavedChanges = useRecordStore((state) => state.hasUnsavedChanges);
  if (!hasUnsavedChanges) return null;
  return retryable(
    "Couldn't save your latest changes. The device's storage may be full.",
    retryWrites,
  );
}

export function useReadProblems(): Problem[] {
  const faults = useRecordStore((state) => state.faults);
  const damaged = namesOf(faults, 'damaged');
  const unavailable = namesOf(faults, 'unavailable');
  const problems: Problem[] = [];
  if (damaged) {
    problems.push({
      message: `Some records couldn't be read (${damaged}). The unreadable text is kept on this device, and the rest has loaded.`,
      action: { title: 'OK', onPress: acknowledgeDamage },
    });
  }
  if (unavailable) {
    problems.push(
      retryable(
        `Some records couldn't be read (${unavailable}). They are left as they are, and new mornings are still saved.`,
        openRecords,
      ),
    );
  }
  return problems;
}
