import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { AppProviders } from './AppProviders';
import { DailyGoalToast } from './components/DailyGoalToast';
import type { Runtime } from './createRuntime';
import { useProgress } from './hooks/useProgress';
import { useRuntime } from './hooks/useRuntime';
import { AppNavigator } from './navigation/AppNavigator';
import { OnboardingScreen } from './screens/onboarding/OnboardingScreen';
import { StorageFailureScreen } from './screens/storageFailure/StorageFailureScreen';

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
    <AppProviders runtime={runtime}>
      <AppContent />
    </AppProviders>
  );
}
