/** How bright the app is. An untouched Session screen dims it, and it comes back gradually. */

import { create } from 'zustand';

const DIM_AFTER_MS = 30_000;

export const useLight = create<'bright' | 'dimmed' | 'brightening'>(() => 'bright');

let timer: ReturnType<typeof setTimeout> | undefined;

export function brighten(): void {
  clearTimeout(timer);
  if (useLight.getState() === 'dimmed') useLight.setState('brightening');
}

export function brightenForAWhile(): void {
  brighten();
  timer = setTimeout(() => useLight.setState('dimmed'), DIM_AFTER_MS);
}
