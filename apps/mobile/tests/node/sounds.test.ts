/** Measures the bundled sound files. */

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from '@jest/globals';
import { SOUNDS } from '@morning/rules';

const HEADER_BYTES = 44;
const LOOPS = SOUNDS.flatMap(({ id }) => id ?? []);

function readSound(name: string) {
  const file = readFileSync(path.join(__dirname, '../../assets/sounds', `${name}.wav`));
  const samples = Float32Array.from(
    { length: (file.length - HEADER_BYTES) / 2 },
    (_, index) => file.readInt16LE(HEADER_BYTES + 2 * index) / 32768,
  );
  return { file, samples, rate: file.readUInt32LE(24) };
}

function decibels(samples: Float32Array): number {
  return 10 * Math.log10(samples.reduce((sum, value) => sum + value * value, 0) / samples.length);
}

function peak(samples: Float32Array): number {
  return samples.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
}

describe.each([...LOOPS, 'chime'])('%s', (name) => {
  const { file, samples } = readSound(name);

  test('is 16-bit mono PCM of at most 2 MB', () => {
    expect(file.toString('ascii', 36, 40)).toBe('data');
    expect({
      format: file.readUInt16LE(20),
      channels: file.readUInt16LE(22),
      bits: file.readUInt16LE(34),
    }).toEqual({ format: 1, channels: 1, bits: 16 });
    expect(file.length).toBeLessThanOrEqual(2_000_000);
  });

  test('is audible and does not clip', () => {
    expect(peak(samples)).toBeGreaterThan(0.1);
    expect(peak(samples)).toBeLessThan(0.99);
  });
});

describe.each(LOOPS)('the %s loop', (name) => {
  const { samples, rate } = readSound(name);

  test('lasts 20 to 30 seconds', () => {
    expect(samples.length / rate).toBeGreaterThanOrEqual(20);
    expect(samples.length / rate).toBeLessThanOrEqual(30);
  });

  test('has no click at the seam: the step there is like those within 50 ms', () => {
    const steps = (part: Float32Array) =>
      part.slice(1).map((value, index) => value - (part[index] ?? 0));
    const around = Math.max(
      peak(steps(samples.slice(0, rate / 20))),
      peak(steps(samples.slice(-rate / 20))),
    );
    expect(Math.abs((samples[0] ?? NaN) - (samples.at(-1) ?? NaN))).toBeLessThanOrEqual(around);
  });

  test('keeps its level across the seam', () => {
    const jump = decibels(samples.slice(0, rate / 2)) - decibels(samples.slice(-rate / 2));
    expect(Math.abs(jump)).toBeLessThan(3);
  });
});

test('the loops are equally loud', () => {
  const levels = LOOPS.map((name) => decibels(readSound(name).samples));
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(3);
});
