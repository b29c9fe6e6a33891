/** What the user has to be told about reads and writes that failed. */

import type { ReadFault } from '@morning/rules';
import { loadAndCatchUp } from '../store/lifecycle';
import { acknowledgeDamage, retryWrites } from '../store/persistence';
import { useRecordStore } from '../store/recordStore';
import { dateText } from '../text/dates';

export interface Problem {
  message: string;
  action: { title: string; onPress: () => void };
}

const MAX_NAMED = 3;

const PART_NAMES: Record<ReadFault['part'], string> = {
  sessions: 'sessions of ',
  checkIns: 'an unfinished check-in',
  editDrafts: 'an unsaved edit',
  freezes: 'streak freezes',
  awards: 'milestones',
  settings: 'settings',
  entitlement: 'premium status',
};

function retryable(message: string, onPress: () => void): Problem {
  return { message, action: { title: 'Try again', onPress } };
}

function namesOf(faults: readonly ReadFault[], kind: ReadFault['kind']): string {
  const names = faults
    .filter((fault) => fault.kind === kind)
    .map(({ part, month }) => PART_NAMES[part] + (month ? dateText(month, 'monthAndYear') : ''));
  const more = names.length - MAX_NAMED;
  return names.slice(0, MAX_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export function useWriteProblem(): Problem | null {
  if (!useRecordStore((state) => state.isWriteFailing)) return null;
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
        loadAndCatchUp,
      ),
    );
  }
  return problems;
}
