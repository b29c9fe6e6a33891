/** The colours in force, as values and as ready-made styles. */

import { DEFAULT_SETTINGS } from '@morning/rules';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Tone } from '../constants/theme';
import { cached } from '../store/cached';

type ToneStyles<Property extends string> = Record<Tone, Record<Property, string>>;

interface Paint {
  ink: ToneStyles<'color'>;
  fill: ToneStyles<'backgroundColor'>;
  edge: ToneStyles<'borderColor'>;
}

export const ThemeContext = createContext<Palette>(PALETTES[DEFAULT_SETTINGS.themeId]);

function stylesFor<Property extends string>(
  property: Property,
  { gradient: _gradient, ...tones }: Palette,
): ToneStyles<Property> {
  const entries = Object.entries(tones).map(([tone, colour]) => [tone, { [property]: colour }]);
  return StyleSheet.create(Object.fromEntries(entries) as ToneStyles<Property>);
}

const paintOf = cached((palette: Palette): Paint => ({
  ink: stylesFor('color', palette),
  fill: stylesFor('backgroundColor', palette),
  edge: stylesFor('borderColor', palette),
}));

export function useTheme(): Palette {
  return useContext(ThemeContext);
}

/** Made once for each theme: on the web an inline colour is compiled anew on every render. */
export function usePaint(): Paint {
  return paintOf(useTheme());
}
