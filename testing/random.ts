/** Random choices that a seed repeats, for generated sounds, histories and simulations. */

/** Gives a uniform number between its bounds. */
export type Random = (low: number, high: number) => number;

/** The Park-Miller generator. */
export function seededRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = seed;
  return (low, high) => {
    state = (state * 48_271) % modulus;
    return low + ((high - low) * state) / modulus;
  };
}

export function chance(random: Random, odds: number): boolean {
  return random(0, 1) < odds;
}

export function pick<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random(0, items.length))] as Item;
}
