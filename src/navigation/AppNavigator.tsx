import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { useTheme } from '../theme/ThemeProvider';
import { stackNavigator } from './stackNavigator';

const Navigation = createStaticNavigation(stackNavigator);

const DRIVING_STATE = { routes: [{ name: 'Tabs' }, { name: 'DrivingSetup' }, { name: 'Driving' }] };

export function AppNavigator(): ReactElement {
  // Android can recreate the activity, and so this component, while the runtime continues a drive.
  const { status } = useRuntime().drivingRunner.state.getState();
  const isDriving = status === 'playing' || status === 'paused';
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.screenBackground },
    }),
    [scheme, colors],
  );
  return (
    <Navigation
      initialState={isDriving ? DRIVING_STATE : undefined}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    />
  );
}
