import { createContext, use } from 'react';

import { THEMES, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.light);

/** Returns the active tokens. Outside a `ThemeProvider` they are the light ones. */
export function useTheme(): Theme {
  return use(ThemeContext);
}
