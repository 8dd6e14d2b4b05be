import { createRuntime, type Runtime } from '../src/createRuntime';
import { bundledContent } from '../src/data/bundledContent';
import { createCatalog } from '../src/data/catalog';
import { getDefaultDirection } from '../src/domain/language';
import { createBrowserServices } from './browserServices';
import { type Scenario, SCENARIOS } from './scenarios';
import { createSeededRandom } from './seededRandom';
import { seedProgress } from './seedProgress';

/** Holds the query that seeded this tab, so that a reload keeps the scenario's progress. */
const SEEDED_QUERY_KEY = 'seededQuery';

function findScenario(name: string): Scenario {
  const scenario = new Map<string, Scenario>(Object.entries(SCENARIOS)).get(name);
  if (scenario === undefined) {
    throw new RangeError(`scenario "${name}" is not one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return scenario;
}

/** A scenario uses sessionStorage, and so leaves the ordinary preview's progress alone. */
export function createPreviewRuntime(query: URLSearchParams): Runtime {
  const scenarioName = query.get('scenario');
  if (scenarioName === null) {
    return createRuntime(createBrowserServices(localStorage), createCatalog(bundledContent));
  }

  const scenario = findScenario(scenarioName);
  const catalog = createCatalog(scenario.createContent?.() ?? bundledContent);
  const services = {
    ...createBrowserServices(sessionStorage),
    deviceLocale: query.get('language') ?? navigator.language,
    random: createSeededRandom(),
    ...scenario.createServices?.(),
  };

  if (sessionStorage.getItem(SEEDED_QUERY_KEY) !== query.toString()) {
    const { clock, progressStore, deviceLocale } = services;
    progressStore.clearAll();
    const seed = scenario.createSeed?.(catalog, clock.toLocalTime(clock.getEpochMs()).date);
    if (seed !== undefined) {
      const profile = { ...seed.profile, direction: getDefaultDirection(deviceLocale) };
      seedProgress(progressStore, catalog, { ...seed, profile });
    }
    for (const [key, value] of Object.entries(scenario.storedValues ?? {})) {
      progressStore.set(key, value);
    }
    sessionStorage.setItem(SEEDED_QUERY_KEY, query.toString());
  }
  return createRuntime(services, catalog);
}
