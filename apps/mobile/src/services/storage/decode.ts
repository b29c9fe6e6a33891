/** Turns stored text into values, keeping every part that is valid. */

import type { z } from 'zod/v3';
import type { Decoded, Slot } from './storage.types';

// Quotes inside JSON strings are escaped, so this marks the end of a record in a list.
const RECORD_BOUNDARY = '},{"';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The complete records at the start of a list whose text was cut short. */
function salvageList(text: string): unknown {
  const pieces = text.split(RECORD_BOUNDARY);
  for (let count = pieces.length; count > 0; count -= 1) {
    const start = pieces.slice(0, count).join(RECORD_BOUNDARY);
    const list = parseJson(`${start}]`) ?? parseJson(`${start}}]`);
    if (list !== undefined) return list;
  }
  return undefined;
}

export function decodeText<Value>(slot: Slot<Value>, text: string): Decoded<Value> {
  const json = parseJson(text);
  if (json === null) return { value: slot.empty, isWhole: true };
  if (json !== undefined) return slot.decode(json);
  return { value: slot.decode(salvageList(text)).value, isWhole: false };
}

export function decodeList<Item>(
  json: unknown,
  isItem: (item: unknown) => item is Item,
): Decoded<Item[]> {
  if (!Array.isArray(json)) return { value: [], isWhole: false };
  const value = json.filter(isItem);
  return { value, isWhole: value.length === json.length };
}

/** Checks each field by itself, so that one bad field does not cost the others. */
export function decodeFields<Fields>(
  json: unknown,
  schemas: { [Name in keyof Fields]: z.ZodType<Fields[Name]> },
): Decoded<Partial<Fields>> {
  if (typeof json !== 'object' || json === null || Array.isArray(json)) {
    return { value: {}, isWhole: false };
  }
  const stored = Object.entries(json);
  const valid = stored.filter(
    ([name, field]) =>
      !Object.hasOwn(schemas, name) || schemas[name as keyof Fields].safeParse(field).success,
  );
  return {
    value: Object.fromEntries(valid) as Partial<Fields>,
    isWhole: valid.length === stored.length,
  };
}

export function matches<Item>(schema: z.ZodType<Item>): (item: unknown) => item is Item {
  return (item): item is Item => schema.safeParse(item).success;
}
