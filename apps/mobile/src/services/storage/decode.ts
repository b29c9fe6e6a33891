/** Turns stored text into values, keeping every part that is valid. */

import type { z } from 'zod/v3';

/** What could be made of a stored text, and whether that is all of it. */
export interface Decoded<Value> {
  value: Value;
  isWhole: boolean;
}

// Quotes inside JSON strings are escaped, so no note can look like the start of a record.
const RECORD_START = /(?=\{"\w+":)/;
const FLAT_RECORD = /^\{(?:[^"}]|"[^"\\]*(?:\\.[^"\\]*)*")*\}/;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function salvageRecords(text: string): unknown[] {
  return text.split(RECORD_START).map((piece) => parseJson(FLAT_RECORD.exec(piece)?.[0] ?? ''));
}

/** An item whose identity has been `seen` counts as damage. */
export function decodeList<Item>(
  text: string,
  isItem: (item: unknown) => item is Item,
  identity: keyof Item,
  seen = new Set<unknown>(),
): Decoded<Item[]> {
  const json = parseJson(text);
  const items: unknown[] = Array.isArray(json) ? json : salvageRecords(text);
  const value = items
    .filter(isItem)
    .filter((item) => !seen.has(item[identity]) && seen.add(item[identity]));
  return { value, isWhole: items === json && value.length === items.length };
}

/** Checks each field by itself, so that one bad field does not cost the others. */
export function decodeFields<Fields>(
  text: string,
  schemas: { [Name in keyof Fields]: z.ZodType<Fields[Name]> },
): Decoded<Partial<Fields>> {
  const json = parseJson(text);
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

export function decodeOne<Item>(
  text: string,
  isItem: (item: unknown) => item is Item,
): Decoded<Item | null> {
  const json = parseJson(text);
  return isItem(json) ? { value: json, isWhole: true } : { value: null, isWhole: false };
}
