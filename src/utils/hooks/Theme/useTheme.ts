import {createContext, useContext} from 'react';
import {PALETTES, type Palette} from '../../../constants/theme';

export const ColorSchemeContext = createContext<keyof typeof PALETTES>('light');

/** Raw colours of the active scheme, for props that take no class: SVG, icons and navigators. */
export function useTheme(): {colors: Palette; isDark: boolean} {
  const scheme = useContext(ColorSchemeContext);
  return {colors: PALETTES[scheme], isDark: scheme === 'dark'};
}
