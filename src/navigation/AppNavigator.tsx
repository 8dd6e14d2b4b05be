import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import { stackNavigator } from './stackNavigator';

const Navigation = createStaticNavigation(stackNavigator);

export function AppNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.screenBackground },
    }),
    [scheme, colors],
  );
  return <Navigation theme={navigationTheme} documentTitle={{ enabled: false }} />;
}
