import { type ProgressSeed, seedProgress } from '../dev/seedProgress';
import { createRuntime } from '../src/createRuntime';
import { bundledContent } from '../src/data/bundledContent';
import { createCatalog } from '../src/data/catalog';
import { createFakeProgressStore } from './fakes/fakeProgressStore';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';

export const catalog = createCatalog(bundledContent);

export interface TestRuntimeOptions {
  /** Defaults to a new English-speaking profile. Null is a first launch. */
  seed?: ProgressSeed | null;
  services?: Partial<FakeServices>;
}

export type TestRuntime = ReturnType<typeof createTestRuntime>;

export function createTestRuntime({ seed = {}, services: overrides }: TestRuntimeOptions = {}) {
  const services = { ...createFakeServices(), ...overrides };
  if (seed !== null) {
    seedProgress(services.progressStore, catalog, seed);
  }
  const runtime = createRuntime(services, catalog);

  return {
    ...runtime,
    services,
    actions: runtime.progress.actions,
    getState: runtime.progress.state.getState,
    getXp: () => runtime.progress.state.getState().profile?.xp,
    /** Newest first. */
    getSessionRecords() {
      const onLoad = jest.fn();
      runtime.progress.loadRecentSessions(Infinity, onLoad);
      return onLoad.mock.calls[0][0];
    },
  };
}

/** Ends the runtime as a killed process ends, and returns the options that launch the next one. */
export function killProcess({ services }: TestRuntime): TestRuntimeOptions {
  jest.clearAllTimers();
  const progressStore = createFakeProgressStore(services.progressStore.values);
  return { seed: null, services: { progressStore, clock: services.clock } };
}
