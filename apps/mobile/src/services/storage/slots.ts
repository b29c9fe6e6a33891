/** Each stored key: how its value is decoded, how two values join, and its place in memory. */

import type { CachedEntitlement, Month, Session, Settings } from '@morning/rules';
import { decodeFields, decodeList, matches } from './decode';
import { ENTITLEMENT_KEY, PREFIX, SESSIONS_PREFIX } from './keys';
import { awardSchema, entitlementSchema, freezeSchema, settingSchemas } from './schemas';
import { isSession } from './sessionGuard';
import type { RecordSlot, Slot, StoredRecords } from './storage.types';

type Behaviour<Value> = Omit<Slot<Value>, 'key'>;

function listOf<Item>(
  isItem: (item: unknown) => item is Item,
  identity: keyof Item,
  winner: 'stored' | 'added',
): Behaviour<Item[]> {
  const twinIn = (items: Item[], item: Item): Item | undefined =>
    items.find((other) => other[identity] === item[identity]);
  return {
    empty: [],
    decode: (json) => decodeList(json, isItem),
    combine: (stored, added) => [
      ...stored.map((item) => (winner === 'added' && twinIn(added, item)) || item),
      ...added.filter((item) => !twinIn(stored, item)),
    ],
  };
}

function fieldSlot<Name extends keyof StoredRecords>(
  name: Name,
  key: string,
  label: string,
  behaviour: Behaviour<StoredRecords[Name]>,
): RecordSlot<StoredRecords[Name]> {
  return {
    ...behaviour,
    key,
    label,
    pick: (records) => records[name],
    place: (records, value) => ({ ...records, [name]: value }),
  };
}

const isEntitlement = matches(entitlementSchema);

export function monthSlot(month: Month): RecordSlot<Session[]> {
  const belongs = (item: unknown): item is Session =>
    isSession(item) && item.localDate.startsWith(month);
  return {
    ...listOf(belongs, 'id', 'added'),
    key: SESSIONS_PREFIX + month,
    month,
    label: 'sessions',
    pick: (records) => records.months[month] ?? [],
    place: (records, value) => ({ ...records, months: { ...records.months, [month]: value } }),
  };
}

export const checkInSlot = fieldSlot(
  'checkIns',
  `${PREFIX}checkIn`,
  'an unfinished check-in',
  listOf(isSession, 'id', 'added'),
);

export const freezesSlot = fieldSlot(
  'freezes',
  `${PREFIX}freezes`,
  'streak freezes',
  listOf(matches(freezeSchema), 'coveredDate', 'stored'),
);

export const awardsSlot = fieldSlot(
  'awards',
  `${PREFIX}awards`,
  'milestones',
  listOf(matches(awardSchema), 'hours', 'stored'),
);

export const settingsSlot = fieldSlot('settings', `${PREFIX}settings`, 'settings', {
  empty: {},
  decode: (json) => decodeFields<Settings>(json, settingSchemas),
  combine: (stored, added) => ({
    ...stored,
    ...added,
    bestStreak: Math.max(stored.bestStreak ?? 0, added.bestStreak ?? 0),
  }),
});

export const entitlementBehaviour: Behaviour<CachedEntitlement | null> = {
  empty: null,
  decode: (json) =>
    isEntitlement(json) ? { value: json, isWhole: true } : { value: null, isWhole: false },
  combine: (stored, added) => added ?? stored,
};

export const entitlementSlot = fieldSlot(
  'entitlement',
  ENTITLEMENT_KEY,
  'premium status',
  entitlementBehaviour,
);
