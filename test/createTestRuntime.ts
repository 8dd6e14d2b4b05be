import { type ProgressSeed, seedProgress } from '../dev/seedProgress';
import { createRuntime } from '../src/createRuntime';
import { bundledContent } from '../src/data/bundledContent';
import { type Catalog, createCatalog } from '../src/data/catalog';
import type { ItemProgress } from '../src/domain/mastery';
import type { SessionRecord } from '../src/store/schema';
import { createFakeProgressStore } from './fakes/fakeProgressStore';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';

export const catalog = createCatalog(bundledContent);

export interface TestRuntimeOptions {
  /** Defaults to a new English-speaking profile. Null is a first launch. */
  seed?: ProgressSeed | null;
  services?: Partial<FakeServices>;
  /** Defaults to the bundled content. */
  catalog?: Catalog;
}

export type TestRuntime = ReturnType<typeof createTestRuntime>;

export function createTestRuntime({
  seed = {},
  services: overrides,
  catalog: runtimeCatalog = catalog,
}: TestRuntimeOptions = {}) {
  const services = { ...createFakeServices(), ...overrides };
  if (seed !== null) {
    seedProgress(services.progressStore, runtimeCatalog, seed);
  }
  const runtime = createRuntime(services, runtimeCatalog);

  return {
    ...runtime,
    services,
    actions: runtime.progress.actions,
    getState: runtime.progress.state.getState,
    getXp: () => runtime.progress.state.getState().profile?.xp,
    /** The stored entries of every category, by item id. */
    getProgressByItemId: (): Record<string, ItemProgress> =>
      Object.assign({}, ...Object.values(runtime.progress.state.getState().itemProgress)),
    /** Newest first. */
    getSessionRecords(): SessionRecord[] {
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
