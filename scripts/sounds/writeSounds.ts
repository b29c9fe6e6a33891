/** Writes the app's sounds. The same seed always gives the same files. */

import { writeFileSync } from 'node:fs';
import { seededRandom } from '../../testing/random';
import { asChime, asLoop, encodeWav } from './mastering';
import type { Signal } from './signal';
import { chime, fireplace, forest, ocean, rain } from './voices';

const SEED = 60_450;

function write(name: string, signal: Signal): void {
  writeFileSync(`apps/mobile/assets/sounds/${name}.wav`, encodeWav(signal));
}

for (const [name, voice] of Object.entries({ rain, forest, ocean, fireplace })) {
  write(name, asLoop(voice(seededRandom(SEED))));
}
write('chime', asChime(chime()));
