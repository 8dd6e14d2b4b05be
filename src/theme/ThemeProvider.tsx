import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { COLORS, type Colors, type ColorScheme, getCssName } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([role, color]) => [
    `--color-${getCssName(role)}`,
    color,
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  /** For the view that carries the color variables. */
  className?: string;
  children: ReactNode;
}

/** Sets the colors of its subtree. Nest it for a part that is dark in both schemes. */
export function ThemeProvider({ scheme, className, children }: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View className={className} style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
