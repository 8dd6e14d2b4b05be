import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DailyGoalToast } from './components/DailyGoalToast';
import { SnackbarProvider } from './components/Snackbar';
import type { Runtime } from './createRuntime';
import { useLanguages } from './hooks/useLanguages';
import { useProgress } from './hooks/useProgress';
import { RuntimeContext, useRuntime } from './hooks/useRuntime';
import { useSetting } from './hooks/useSetting';
import { createI18n } from './i18n/createI18n';
import { AppNavigator } from './navigation/AppNavigator';
import { OnboardingScreen } from './screens/onboarding/OnboardingScreen';
import { StorageFailureScreen } from './screens/storageFailure/StorageFailureScreen';
import { ThemeProvider } from './theme/ThemeProvider';

function PreferenceProviders({ children }: { children: ReactNode }): ReactElement {
  const { base } = useLanguages();
  const i18n = useMemo(() => createI18n(base), [base]);
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider scheme={scheme} className="flex-1">
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <SnackbarProvider>{children}</SnackbarProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function AppContent(): ReactElement {
  const { services, activeTime } = useRuntime();
  const hasProfile = useProgress((state) => state.profile !== null);
  const failure = useProgress((state) => state.failure);

  useEffect(() => services.hideSplashScreen(), [services]);

  return (
    <>
      {/* It stays mounted under the failure screen, so that Retry returns to the same session. */}
      <View
        aria-hidden={failure !== null}
        onTouchStart={activeTime.recordInput}
        className="flex-1 bg-screen-background"
      >
        {hasProfile ? <AppNavigator /> : <OnboardingScreen />}
      </View>
      {failure !== null && <StorageFailureScreen failure={failure} />}
      <DailyGoalToast />
    </>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider>
        <PreferenceProviders>
          <AppContent />
        </PreferenceProviders>
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
