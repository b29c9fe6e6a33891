/**
 * Gives the chosen theme to one part of the app. With a single provider at the root, React would
 * walk every hidden tab before it painted a new theme.
 */

import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { PALETTES } from '../../constants/theme';
import { useSetting } from '../../hooks/useRecords';
import { ThemeContext } from '../../hooks/useTheme';

interface ThemedProps {
  /** What is hidden takes a new theme after the rest has painted. */
  isHidden?: boolean;
  children: ReactNode;
}

export function Themed({ isHidden = false, children }: ThemedProps): ReactElement {
  const theme = PALETTES[useSetting('themeId')];
  const laterTheme = useDeferredValue(theme);
  return <ThemeContext value={isHidden ? laterTheme : theme}>{children}</ThemeContext>;
}
