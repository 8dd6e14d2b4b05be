import { getDefaultDirection } from '../domain/language';
import { DEFAULT_SETTINGS } from '../store/actions';
import type { Settings } from '../store/schema';
import { useProgress } from './useProgress';
import { useRuntime } from './useRuntime';

/** Returns the default while there is no profile. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const direction = getDefaultDirection(useRuntime().services.deviceLocale);
  return useProgress((state) => {
    const settings: Settings = state.profile ?? { ...DEFAULT_SETTINGS, direction };
    return settings[name];
  });
}
