/** Set FAULTS to go on, a year and a seed at a time, until that many faults have been survived. */

import { expect, test } from '@jest/globals';
import { newTally, Year } from './support/year';

const LEAST_FAULTS = Number(process.env.FAULTS ?? 1);
const HOUR = 3_600_000;

test(
  'kills and failed writes lose nothing that was saved, and leave the figures right',
  async () => {
    const tally = newTally();
    let years = 0;
    while (tally.kills + tally.failedWrites < LEAST_FAULTS) {
      years += 1;
      await new Year(years, tally).live();
    }
    const neverHappened = Object.entries(tally).filter(([, count]) => count === 0);
    expect(neverHappened).toEqual([]);
    if (process.env.FAULTS) process.stdout.write(`${JSON.stringify({ years, ...tally })}\n`);
  },
  HOUR,
);
