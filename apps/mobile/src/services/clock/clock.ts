/** The time, and the device's zone. Hermes's `Date` keeps the old zone after travel; `Intl` does not. */

import { MS_PER_MINUTE, wallClockAt, type Day, type Moment } from '@morning/rules';

/** A newly made format asks the system for the zone. */
function askForZone(): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
}

let zone = askForZone();

export const HAS_24_HOUR_CLOCK =
  new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12 === false;

export function now(): number {
  return Date.now();
}

/** Minutes east of UTC, in the zone that the device had at the last `currentMoment`. */
export function utcOffsetAt(time: number): number {
  const parts = zone.format(time).match(/\d+/g)?.map(Number) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute] = parts;
  // Some engines write midnight as 24.
  const wallTime = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallTime / MS_PER_MINUTE - Math.floor(time / MS_PER_MINUTE);
}

export function localDayOf(time: number): Day {
  return wallClockAt(time, utcOffsetAt(time)).day;
}

export function currentMoment(): Moment {
  zone = askForZone();
  const time = now();
  const utcOffsetMinutes = utcOffsetAt(time);
  return { now: time, today: wallClockAt(time, utcOffsetMinutes).day, utcOffsetMinutes };
}
