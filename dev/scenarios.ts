import { bundledContent } from '../src/data/bundledContent';
import type { Catalog, ContentSources } from '../src/data/catalog';
import type { LocalDate } from '../src/domain/dates';
import type { Services } from '../src/services/Services';
import { DOCUMENTS, SCHEMA_VERSION } from '../src/store/schema';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeReminders } from './fakeReminders';
import { createLongHistorySeed, createRegularSeed } from './historySeeds';
import { multiplyItems } from './multiplyItems';
import type { ProgressSeed } from './seedProgress';

export interface Scenario {
  /** Without it, there is no profile. */
  createSeed?(catalog: Catalog, today: LocalDate): ProgressSeed;
  /** Raw values, stored after the seed. */
  storedValues?: Record<string, string>;
  createServices?(): Partial<Services>;
  createContent?(): ContentSources;
}

function createMutedServices(): Partial<Services> {
  return { audioPlayer: createFakeAudioPlayer({ isSpeechMissing: true }) };
}

function createFailingReminderServices(): Partial<Services> {
  const requestPermission = (): Promise<never> =>
    Promise.reject(new Error('requestPermission failed'));
  return { reminders: { ...createFakeReminders(), requestPermission } };
}

/** Home then offers American Life in both directions. */
function createAmericanLifeSeed(catalog: Catalog, today: LocalDate): ProgressSeed {
  const seed = createRegularSeed(catalog, today);
  return { ...seed, profile: { ...seed.profile, showAmericanLife: true } };
}

export const SCENARIOS = {
  firstLaunch: {},
  newProfile: { createSeed: () => ({}) },
  regular: { createSeed: createRegularSeed },
  tenYears: { createSeed: (catalog, today) => createLongHistorySeed(catalog, today, 10) },
  tenTimesItems: {
    createSeed: createRegularSeed,
    createContent: () => multiplyItems(bundledContent, 10),
  },
  nearPromotion: {
    createSeed: (catalog, today) => ({
      ...createRegularSeed(catalog, today),
      profile: { xp: 2990 },
    }),
  },
  nearGoal: { createSeed: (_, today) => ({ activeSeconds: { [today]: 299 } }) },
  /** Clips are silent and last 20 ms, so that a drive ends in seconds. */
  fastAudio: {
    createSeed: createRegularSeed,
    createServices: () => ({ audioPlayer: createFakeAudioPlayer({ clipDurationMs: 20 }) }),
  },
  missingAudio: { createSeed: createRegularSeed, createServices: createMutedServices },
  americanLife: { createSeed: createAmericanLifeSeed },
  americanLifeMissingAudio: {
    createSeed: createAmericanLifeSeed,
    createServices: createMutedServices,
  },
  notificationsDenied: {
    createSeed: createRegularSeed,
    createServices: () => ({ reminders: createFakeReminders('denied') }),
  },
  reminderFailure: { createSeed: createRegularSeed, createServices: createFailingReminderServices },
  corruptData: { storedValues: { [DOCUMENTS.profile.key]: '{"id":' } },
  newerVersion: { storedValues: { [DOCUMENTS.schemaVersion.key]: String(SCHEMA_VERSION + 1) } },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
