import type { Catalog } from '../src/data/catalog';
import { getMonth, type LocalDate } from '../src/domain/dates';
import { calculateRankIndex } from '../src/domain/levels';
import type { ItemProgress } from '../src/domain/mastery';
import type { ProgressStore } from '../src/services/ProgressStore';
import { DEFAULT_SETTINGS } from '../src/store/actions';
import { commitWrites } from '../src/store/documentStorage';
import { EMPTY_PROGRESS_DATA } from '../src/store/progressData';
import type { Profile, Results, SessionRecord, Study } from '../src/store/schema';
import { Transaction } from '../src/store/Transaction';

/** What differs from a new English-speaking profile. */
export interface ProgressSeed {
  profile?: Partial<Profile>;
  study?: Partial<Study>;
  results?: Partial<Results>;
  /** By item id. */
  itemProgress?: Record<string, Partial<ItemProgress>>;
  notes?: Record<string, string>;
  activeSeconds?: Record<LocalDate, number>;
  /** Oldest first. */
  sessions?: SessionRecord[];
}

export function seedProgress(store: ProgressStore, catalog: Catalog, seed: ProgressSeed): void {
  const transaction = new Transaction(EMPTY_PROGRESS_DATA, store);
  const xp = seed.profile?.xp ?? 0;
  transaction.createProfile({
    ...DEFAULT_SETTINGS,
    id: 'seeded-profile',
    createdAt: '2017-01-01T12:00:00.000Z',
    direction: 'en_to_es',
    xp,
    celebratedRankIndex: calculateRankIndex(xp),
    ...seed.profile,
  });
  transaction.updateStudy(seed.study ?? {});
  transaction.updateResults(seed.results ?? {});
  for (const [itemId, changes] of Object.entries(seed.itemProgress ?? {})) {
    transaction.updateItemProgress(catalog.getItem(itemId), (progress) => ({
      ...progress,
      ...changes,
    }));
  }
  for (const [itemId, note] of Object.entries(seed.notes ?? {})) {
    transaction.setNote(catalog.getItem(itemId), note);
  }
  for (const [date, seconds] of Object.entries(seed.activeSeconds ?? {})) {
    transaction.addActiveSeconds(date, seconds);
  }
  for (const record of seed.sessions ?? []) {
    transaction.addSessionRecord(getMonth(record.endedAt), record);
  }
  commitWrites(store, transaction.writes);
}
