import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarProvider } from './components/Snackbar';
import type { Runtime } from './createRuntime';
import { getLanguagePair } from './domain/language';
import { LanguagesContext } from './hooks/useLanguages';
import { RuntimeContext, useRuntime } from './hooks/useRuntime';
import { useSetting } from './hooks/useSetting';
import { createI18n } from './i18n/createI18n';
import { ThemeProvider } from './theme/ThemeProvider';

function PreferenceProviders({ children }: { children: ReactNode }): ReactElement {
  const { services } = useRuntime();
  const languages = getLanguagePair(useSetting('direction'));
  const i18n = useMemo(() => createI18n(languages.base), [languages]);
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => services.setNativeAppearance(appearance), [services, appearance]);

  return (
    <I18nextProvider i18n={i18n}>
      <LanguagesContext value={languages}>
        <ThemeProvider scheme={scheme} className="flex-1">
          <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
          <SnackbarProvider>{children}</SnackbarProvider>
        </ThemeProvider>
      </LanguagesContext>
    </I18nextProvider>
  );
}

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider>
        <PreferenceProviders>{children}</PreferenceProviders>
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
