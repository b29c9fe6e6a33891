/** The colours in force. `AppFrame` provides them to the whole app. */

import { DEFAULT_SETTINGS } from '@morning/rules';
import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from '../constants/theme';

export const ThemeContext = createContext<Palette>(PALETTES[DEFAULT_SETTINGS.themeId]);

export function useTheme(): Palette {
  return useContext(ThemeContext);
}
