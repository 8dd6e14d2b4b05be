import type { ProgressStore } from '../src/services/ProgressStore';

export function createBrowserProgressStore(storage: Storage): ProgressStore {
  return {
    get: (key) => storage.getItem(key) ?? undefined,
    set: (key, value) => storage.setItem(key, value),
    delete: (key) => storage.removeItem(key),
    clearAll: () => storage.clear(),
  };
}
