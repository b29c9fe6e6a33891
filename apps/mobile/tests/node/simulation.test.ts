/** Set FAULTS to go on, a year and a seed at a time, until each platform has survived that many. */

import { expect, test } from '@jest/globals';
import { newTally } from './support/faults';
import { Year } from './support/year';

const LEAST_FAULTS = Number(process.env.FAULTS ?? 1);
const HOUR = 3_600_000;

test.each([
  ['android', 1],
  ['ios', 101],
])(
  'on %s, kills and failed writes lose nothing that was saved, and leave the figures right',
  async (platform, firstSeed) => {
    const tally = newTally();
    let years = 0;
    for (; tally.kills + tally.failedWrites < LEAST_FAULTS; years += 1) {
      await new Year(platform, firstSeed + years, tally).live();
    }
    const neverHappened = Object.entries(tally).filter(([, count]) => count === 0);
    expect(neverHappened).toEqual([]);
    if (process.env.FAULTS)
      process.stdout.write(`${JSON.stringify({ platform, years, ...tally })}\n`);
  },
  HOUR,
);
