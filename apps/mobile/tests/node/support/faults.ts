/** The kills and failed writes of a simulation, and the count of everything that happened in it. */

import { chance, pick, type Random } from '../../../../../testing/random';

export const newTally = () => ({
  kills: 0,
  failedWrites: 0,
  launches: 0,
  checkIns: 0,
  earlyEnds: 0,
  edits: 0,
  deletions: 0,
  purchases: 0,
  lapses: 0,
  wrongDates: 0,
  freezes: 0,
  awards: 0,
});

export type Tally = ReturnType<typeof newTally>;

/** Decides the fate of each write. Failures come in runs, so that changes queue up behind them. */
export function randomFaults(random: Random, tally: Tally) {
  let failuresAhead = 0;
  return () => {
    if (failuresAhead === 0 && chance(random, 0.08)) failuresAhead = pick(random, [1, 2, 4, 7]);
    if (failuresAhead > 0) {
      failuresAhead -= 1;
      tally.failedWrites += 1;
      return 'fail';
    }
    if (!chance(random, 0.08)) return 'ok';
    tally.kills += 1;
    return 'kill';
  };
}
