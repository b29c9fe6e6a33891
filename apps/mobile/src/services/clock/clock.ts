/**
 * The time, and how the device's zone reads it. Every call makes a new `Intl.DateTimeFormat`,
 * which asks the system for the zone; Hermes's `Date` keeps the old zone after travel.
 */

import type { Day, Moment } from '@morning/rules';

export function now(): number {
  return Date.now();
}

export function localDayOf(time: number): Day {
  const text = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).format(time);
  const [month, day, year] = text.match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
}

export function localHourOf(time: number): number {
  const text = new Intl.DateTimeFormat('en-GB', { hour: 'numeric', hour12: false }).format(time);
  return parseInt(text, 10) % 24;
}

/** The time of day as the device's locale writes it. */
export function clockTimeOf(time: number): string {
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' }).format(time);
}

export function currentMoment(): Moment {
  const time = now();
  return { now: time, today: localDayOf(time) };
}
