/** Brings sounds to their level and encodes them. */

import { filtered, peak, rms, SAMPLE_RATE, scaled, type Signal } from './signal';

const LOOP_LOUDNESS_DB = -27;
const CHIME_PEAK = 0.5;
const TREBLE_LIFT = 10 ** (4 / 10) - 1;

/** Level as the ear weighs it, close to K-weighting: no deep bass, and treble 4 dB up. */
function loudness(signal: Signal): number {
  const audible = filtered(signal, 'highPass', 60);
  const treble = filtered(audible, 'highPass', 1500);
  return 10 * Math.log10(rms(audible) ** 2 + TREBLE_LIFT * rms(treble) ** 2);
}

export function asLoop(signal: Signal): Signal {
  return scaled(signal, 10 ** ((LOOP_LOUDNESS_DB - loudness(signal)) / 20));
}

export function asChime(signal: Signal): Signal {
  return scaled(signal, CHIME_PEAK / peak(signal));
}

/** Mono 16-bit PCM, because MP3 and AAC leave a gap at the loop on iOS. Throws if it would clip. */
export function encodeWav(signal: Signal): Buffer {
  const bytes = signal.length * 2;
  const file = Buffer.alloc(44 + bytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(36 + bytes, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(bytes, 40);
  signal.forEach((value, index) => file.writeInt16LE(Math.round(value * 32_767), 44 + index * 2));
  return file;
}
