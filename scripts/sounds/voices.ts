/** The recipe of each sound. */

import type { Random } from '../../testing/random';
import {
  band,
  burst,
  drifting,
  filtered,
  LOOP_SECONDS,
  mixed,
  noise,
  placed,
  render,
  scattered,
  shaped,
  TAU,
  type Signal,
} from './signal';

/** A drop in a puddle: a small bubble whose pitch rises as it fades. */
function drop(random: Random): Signal {
  const hertz = 700 * 2 ** random(0, 2.2);
  const decay = random(0.003, 0.009);
  const gain = random(0.3, 1) ** 3;
  return render(decay * 7, (time) => {
    const envelope = (1 - Math.exp(-time / 0.0004)) * Math.exp(-time / decay);
    return gain * envelope * Math.sin(TAU * hertz * time * (1 + 5 * time));
  });
}

export function rain(random: Random): Signal {
  const patter = scattered(random, 160, () =>
    burst(random, random(0.0006, 0.002), random(0.2, 1) ** 3),
  );
  return mixed(
    [-4, drifting(noise(random, 90, 600), random, 0.08, 0.2)],
    [-2, drifting(noise(random, 500, 2600), random, 0.1, 0.3)],
    [-9, drifting(noise(random, 2500, 6500), random, 0.15, 0.4)],
    [-4, band(patter, 900, 5500)],
    [-9, scattered(random, 16, () => drop(random))],
  );
}

function chirp(from: number, to: number, seconds: number, warble: number): Signal {
  return render(seconds, (time) => {
    const phase =
      TAU * time * (from + ((to - from) * time) / (2 * seconds)) +
      warble * Math.sin(TAU * 38 * time);
    return (
      Math.sin((Math.PI * time) / seconds) ** 2 * (Math.sin(phase) + 0.08 * Math.sin(2 * phase))
    );
  });
}

type Song = (random: Random) => [number, Signal][];

const whistler: Song = (random) => {
  const hertz = random(2700, 3100);
  return [
    [0, chirp(hertz * 1.2, hertz * 1.15, 0.28, 0)],
    [0.38, chirp(hertz, hertz * 0.97, 0.36, 0)],
  ];
};

const triller: Song = (random) => {
  const hertz = random(3800, 4600);
  return Array.from({ length: Math.round(random(7, 12)) }, (_, note) => [
    note * 0.085,
    chirp(hertz - note * 40, hertz * 0.72, 0.055, 0),
  ]);
};

const warbler: Song = (random) =>
  Array.from({ length: Math.round(random(4, 7)) }, (_, note) => [
    note * 0.19 + random(0, 0.04),
    chirp(random(1800, 3200), random(1800, 3200), random(0.09, 0.17), random(0, 4)),
  ]);

function bird(random: Random, song: Song, phrases: number): Signal {
  const notes = Array.from({ length: phrases }, (_, phrase) => {
    const start = ((phrase + random(0.1, 0.8)) * LOOP_SECONDS) / phrases;
    return song(random).map(([time, note]) => [start + time, note] as const);
  });
  const direct = placed(notes.flat());
  // Soft echoes set the bird back among the trees.
  const echoes = placed(
    [0.07, 0.13, 0.21, 0.32].map((delay) => [delay, shaped(direct, () => 0.02 / delay)]),
  );
  return placed([
    [0, direct],
    [0, filtered(echoes, 'lowPass', 3500)],
  ]);
}

export function forest(random: Random): Signal {
  const leaves = scattered(random, 220, () =>
    burst(random, random(0.003, 0.012), random(0.2, 1) ** 2),
  );
  return mixed(
    [0, drifting(noise(random, 100, 700), random, 0.25, 0.15)],
    [-5, drifting(band(leaves, 1400, 5000), random, 0.45, 0.25)],
    [-10, bird(random, whistler, 4)],
    [-14, bird(random, triller, 3)],
    [-9, bird(random, warbler, 5)],
  );
}

const WAVES = [
  { crest: 3.6, height: 1 },
  { crest: 11.4, height: 0.8 },
  { crest: 18.3, height: 0.95 },
  { crest: 25.6, height: 0.72 },
];

/** Each wave builds over `rise` seconds and draws back over `fall`; `lag` delays its crest. */
function swell(rise: number, fall: number, lag: number, floor: number): (time: number) => number {
  return (time) =>
    WAVES.reduce((level, { crest, height }) => {
      const since = ((time - crest - lag + 1.5 * LOOP_SECONDS) % LOOP_SECONDS) - LOOP_SECONDS / 2;
      return level + height * Math.exp(-((since / (since < 0 ? rise : fall)) ** 2));
    }, floor);
}

export function ocean(random: Random): Signal {
  const foam = scattered(random, 500, () => burst(random, 0.001, random(0.2, 1) ** 2));
  return mixed(
    [0, shaped(noise(random, 60, 380), swell(2, 2.4, -0.3, 0.35))],
    [-1, shaped(noise(random, 300, 1700), swell(1.2, 2.3, 0, 0.12))],
    [-10, shaped(noise(random, 1500, 5000), swell(0.8, 2.4, 0.5, 0.05))],
    [-15, shaped(band(foam, 2500, 8000), swell(1, 2.2, 1.5, 0.04))],
  );
}

export function fireplace(random: Random): Signal {
  const ticks = scattered(random, 45, () =>
    burst(random, random(0.0003, 0.0012), random(0.35, 1) ** 3),
  );
  const pops = scattered(random, 2.5, () => burst(random, random(0.003, 0.008), random(0.45, 1)));
  return mixed(
    [0, drifting(noise(random, 60, 300), random, 0.2, 2.5)],
    [-7, drifting(noise(random, 250, 900), random, 0.25, 4)],
    [-21, drifting(noise(random, 2000, 6000), random, 0.4, 1)],
    [-11, drifting(band(ticks, 1400, 8000), random, 0.3, 1.2)],
    [-14, band(pops, 450, 2800)],
  );
}

const CHIME_SECONDS = 8;
const CHIME_HERTZ = 523.25;

// The partials of a struck bowl. The higher ones are softer and die sooner.
const PARTIALS = [
  { ratio: 0.5, gain: 0.2, decay: 2.4 },
  { ratio: 1, gain: 1, decay: 2 },
  { ratio: 1.004, gain: 0.3, decay: 2.2 },
  { ratio: 2, gain: 0.25, decay: 1.3 },
  { ratio: 2.76, gain: 0.2, decay: 0.9 },
  { ratio: 5.4, gain: 0.05, decay: 0.35 },
];

export function chime(): Signal {
  return render(CHIME_SECONDS, (time) => {
    const attack = 1 - Math.exp(-time / 0.008);
    const release = Math.min((CHIME_SECONDS - time) / 2, 1) ** 2;
    const ring = PARTIALS.reduce(
      (sum, { ratio, gain, decay }) =>
        sum + gain * Math.exp(-time / decay) * Math.sin(TAU * CHIME_HERTZ * ratio * time),
      0,
    );
    return attack * release * ring;
  });
}
