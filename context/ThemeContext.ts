import { createContext, use } from 'react';

import { COLORS, type Colors, type ColorScheme } from '~/constants/theme';

export const ThemeContext = createContext<ColorScheme>('light');

/** Returns the colour tokens, for props that cannot take a class name. */
export function useColors(): Colors {
  return COLORS[use(ThemeContext)];
}
