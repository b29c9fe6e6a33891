/** The loop's volume follows the wall clock, so it is right however few timers have run. */

export const FADE_MS = 3000;
const STOP_FADE_MS = 300;
// Setting the volume reports a status, which would set it again at once without steps.
const STEPS = 30;

export interface Fade {
  startsAt: number;
  endsAt: number;
  outMs: number;
}

export function volumeAt({ startsAt, endsAt, outMs }: Fade, time: number): number {
  // A clock set back must not silence the loop.
  const level = Math.min(Math.abs(time - startsAt) / FADE_MS, (endsAt - time) / outMs, 1);
  return Math.round(Math.max(level, 0) * STEPS) / STEPS;
}

/** From whatever the volume is now, down to silence in a moment. */
export function cutShort(fade: Fade, time: number): Fade {
  return { ...fade, endsAt: time + STOP_FADE_MS * volumeAt(fade, time), outMs: STOP_FADE_MS };
}
