import { bundledContent } from '../src/data/bundledContent';
import { createCatalog } from '../src/data/catalog';
import { createRange } from '../src/domain/arrays';
import type { ItemSource } from '../src/domain/contentSources';
import type { DrivingOptions } from '../src/playback/drivingRunner';

function createItemSource(id: string): ItemSource {
  return { id, en: `${id} in English`, es: `${id} in Spanish`, dialect: 'neutral', kind: 'word' };
}

/** `{ a: 2 }` gives the category `a`, with the items `a_0` and `a_1`. */
export function createDrivingCatalog(itemCounts: Record<string, number>) {
  const entries = Object.entries(itemCounts);
  return createCatalog({
    ...bundledContent,
    categories: entries.map(([id], order) => {
      return { id, order, nameEn: id, nameEs: id, isLifeCurriculum: false };
    }),
    itemsByCategory: Object.fromEntries(
      entries.map(([id, itemCount]) => [
        id,
        createRange(itemCount).map((index) => createItemSource(`${id}_${index}`)),
      ]),
    ),
  });
}

export function createDrivingOptions(overrides: Partial<DrivingOptions> = {}): DrivingOptions {
  return {
    source: { categoryId: 'a' },
    rate: 1,
    lengthMinutes: 5,
    formatLockScreenText: ({ round, categoryId }) => ({
      title: `Round ${round}`,
      subtitle: categoryId ?? 'List',
    }),
    ...overrides,
  };
}
