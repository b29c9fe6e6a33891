/**
 * Building blocks for sounds that loop without a seam. Every buffer is treated as a circle:
 * filters, slow drifts and events all run over its end and on into its start.
 */

import type { Random } from '../../testing/random';

export const SAMPLE_RATE = 32_000;
export const LOOP_SECONDS = 30;
const LOOP_SAMPLES = SAMPLE_RATE * LOOP_SECONDS;
export const TAU = 2 * Math.PI;

export type Signal = Float64Array;

export function render(seconds: number, sample: (time: number) => number): Signal {
  return Float64Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) =>
    sample(index / SAMPLE_RATE),
  );
}

export function rms(signal: Signal): number {
  return Math.sqrt(signal.reduce((sum, value) => sum + value * value, 0) / signal.length);
}

export function peak(signal: Signal): number {
  return signal.reduce((highest, value) => Math.max(highest, Math.abs(value)), 0);
}

export function scaled(signal: Signal, gain: number): Signal {
  return signal.map((value) => value * gain);
}

/** A second-order Butterworth filter. It goes round twice, so that its state matches at the seam. */
export function filtered(signal: Signal, kind: 'lowPass' | 'highPass', hertz: number): Signal {
  const k = Math.tan((Math.PI * hertz) / SAMPLE_RATE);
  const norm = 1 / (1 + Math.SQRT2 * k + k * k);
  const b0 = kind === 'lowPass' ? k * k * norm : norm;
  const b1 = kind === 'lowPass' ? 2 * b0 : -2 * b0;
  const a1 = 2 * (k * k - 1) * norm;
  const a2 = (1 - Math.SQRT2 * k + k * k) * norm;
  let z1 = 0;
  let z2 = 0;
  const step = (input: number): number => {
    const output = b0 * input + z1;
    z1 = b1 * input - a1 * output + z2;
    z2 = b0 * input - a2 * output;
    return output;
  };
  signal.forEach(step);
  return signal.map(step);
}

export function band(signal: Signal, low: number, high: number): Signal {
  return filtered(filtered(signal, 'highPass', low), 'lowPass', high);
}

export function noise(random: Random, low: number, high: number): Signal {
  return band(
    render(LOOP_SECONDS, () => random(-1, 1)),
    low,
    high,
  );
}

/** Makes a layer rise and fall by about `depth`, at rates up to `hertz`. */
export function drifting(signal: Signal, random: Random, depth: number, hertz: number): Signal {
  const waves = Array.from({ length: 6 }, () => ({
    // Whole cycles in a loop, or the level would jump at the seam.
    rate: Math.ceil(random(0.15, 1) * hertz * LOOP_SECONDS) / LOOP_SECONDS,
    phase: random(0, TAU),
  }));
  return shaped(signal, (time) => {
    const sum = waves.reduce(
      (total, { rate, phase }) => total + Math.sin(TAU * rate * time + phase),
      0,
    );
    return Math.exp((depth * sum) / Math.sqrt(waves.length));
  });
}

export function shaped(signal: Signal, gainAt: (time: number) => number): Signal {
  return signal.map((value, index) => value * gainAt(index / SAMPLE_RATE));
}

/** A loop with each event added at its time, in seconds. */
export function placed(events: readonly (readonly [number, Signal])[]): Signal {
  const loop = new Float64Array(LOOP_SAMPLES);
  for (const [time, event] of events) {
    const start = Math.round(time * SAMPLE_RATE);
    event.forEach((value, offset) => {
      const index = (start + offset) % LOOP_SAMPLES;
      loop[index] = (loop[index] ?? 0) + value;
    });
  }
  return loop;
}

export function scattered(random: Random, perSecond: number, event: () => Signal): Signal {
  return placed(
    Array.from({ length: Math.round(perSecond * LOOP_SECONDS) }, () => [
      random(0, LOOP_SECONDS),
      event(),
    ]),
  );
}

/** A short burst of noise that dies away over about `seconds`. */
export function burst(random: Random, seconds: number, gain: number): Signal {
  return render(seconds * 6, (time) => gain * random(-1, 1) * Math.exp(-time / seconds));
}

/** Adds the layers, each brought to its level in decibels first. */
export function mixed(...layers: readonly (readonly [number, Signal])[]): Signal {
  return placed(
    layers.map(([level, layer]) => [0, scaled(layer, 10 ** (level / 20) / rms(layer))]),
  );
}
