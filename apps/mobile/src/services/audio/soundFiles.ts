/** The bundled sounds. */

import type { SoundId } from '@morning/rules';
import chime from '../../../assets/sounds/chime.wav';
import fireplace from '../../../assets/sounds/fireplace.wav';
import forest from '../../../assets/sounds/forest.wav';
import ocean from '../../../assets/sounds/ocean.wav';
import rain from '../../../assets/sounds/rain.wav';

export const SOUND_FILES: Record<SoundId | 'chime', number> = {
  rain,
  forest,
  ocean,
  fireplace,
  chime,
};
