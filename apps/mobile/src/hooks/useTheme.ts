/** The colours in force: the chosen theme's, or nearly black while the app is dimmed. */

import { DEFAULT_SETTINGS } from '@morning/rules';
import { createContext, useContext } from 'react';
import { DIMMED_PALETTE, PALETTES, type Palette } from '../constants/theme';
import { useLight } from '../store/lightStore';
import { useSetting } from './useRecords';

export const ThemeContext = createContext<Palette>(PALETTES[DEFAULT_SETTINGS.themeId]);

/** The theme's source. `AppFrame` reads it once, and provides it to the whole app. */
export function usePaletteInForce(): Palette {
  const chosen = PALETTES[useSetting('themeId')];
  return useLight((light) => light === 'dimmed') ? DIMMED_PALETTE : chosen;
}

export function useTheme(): Palette {
  return useContext(ThemeContext);
}
