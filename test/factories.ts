import { getBilingualAudio, type Item } from '../src/domain/content';
import type { ItemProgress } from '../src/domain/mastery';

export function createItem(id: string, changes: Partial<Item> = {}): Item {
  return {
    id,
    categoryId: 'pitching',
    en: `${id} english`,
    es: `${id} spanish`,
    dialect: 'neutral',
    kind: 'word',
    ...getBilingualAudio(id),
    ...changes,
  };
}

export function createItemProgress(changes: Partial<ItemProgress> = {}): ItemProgress {
  return {
    seen: 1,
    correct: 0,
    wrong: 0,
    box: 0,
    starred: false,
    lastSeenAt: '2027-03-01T12:00:00.000Z',
    ...changes,
  };
}
