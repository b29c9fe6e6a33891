/** The shapes that storage reads and writes. */

import type {
  CachedEntitlement,
  MilestoneAward,
  Month,
  Session,
  Settings,
  StreakFreeze,
} from '@morning/rules';

export interface StoredRecords {
  months: Record<Month, Session[]>;
  /** Completed sessions whose check-in is owed, each with its draft as its log. */
  checkIns: Session[];
  freezes: StreakFreeze[];
  awards: MilestoneAward[];
  settings: Partial<Settings>;
  entitlement: CachedEntitlement | null;
}

/** What could be made of a stored value, and whether that is all of it. */
export interface Decoded<Value> {
  value: Value;
  isWhole: boolean;
}

/** One storage key and the kind of value that it holds. */
export interface Slot<Value> {
  key: string;
  empty: Value;
  decode(json: unknown): Decoded<Value>;
  combine(stored: Value, added: Value): Value;
}

/** A slot that has a place among the records held in memory. */
export interface RecordSlot<Value> extends Slot<Value> {
  /** Set where the slot holds one month of sessions. */
  month?: Month;
  /** Names the slot in a message to the user. */
  label: string;
  pick(records: StoredRecords): Value;
  place(records: StoredRecords, value: Value): StoredRecords;
}

/**
 * An edit to one slot. The same edit is applied to memory and to what storage holds at the time
 * of writing, and may be applied again on a retry, so it must be safe to repeat.
 */
export interface Change<Value = unknown> {
  slot: RecordSlot<Value>;
  /** `isPartial` says that the slot's main value could not be read and is not in `value`. */
  apply(value: Value, isPartial?: boolean): Value;
}

/** `damaged`: text was read but is not all valid. `unavailable`: the read itself failed. */
export type Health = 'whole' | 'damaged' | 'unavailable';

export interface ReadFault {
  slot: RecordSlot<unknown>;
  health: Exclude<Health, 'whole'>;
}
