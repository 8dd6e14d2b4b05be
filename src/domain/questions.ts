import type { Item } from './content';
import { getLocalized, type Language, LANGUAGES } from './language';
import { type RandomSource, shuffleArray } from './random';
import { toComparisonKey } from './text';

export const OPTION_COUNT = 4;

export interface Question {
  item: Item;
  /** `item` and its distractors, shuffled. The same options are valid in both directions. */
  options: Item[];
  correctIndex: number;
}

/** Returns the item's text in `language`, followed by its alternatives. */
export function listItemForms(item: Item, language: Language): string[] {
  return [item[language], ...(getLocalized(item, 'alternatives', language) ?? [])];
}

/** Caches a value derived from an item, because normalization is slow on Hermes. */
export function memoizeByItem<Value>(compute: (item: Item) => Value): (item: Item) => Value {
  const cache = new WeakMap<Item, Value>();
  return (item) => {
    const value = cache.get(item) ?? compute(item);
    cache.set(item, value);
    return value;
  };
}

const getComparisonKeys = memoizeByItem((item) =>
  LANGUAGES.flatMap((language) => listItemForms(item, language).map(toComparisonKey)),
);

/** False for an item such as "slider" and "el slider", whose prompt gives the answer away. */
export const isAskable = memoizeByItem(
  (item) => toComparisonKey(item.en) !== toComparisonKey(item.es),
);

/** Returns whether the items share a text or an alternative, so that one could answer the other. */
function areItemsEquivalent(first: Item, second: Item): boolean {
  const secondKeys = getComparisonKeys(second);
  return getComparisonKeys(first).some((key) => secondKeys.includes(key));
}

/**
 * Takes the distractors from the item's category, preferring its kind, and from the other
 * categories among `candidates` only when that category has too few.
 */
export function buildQuestion(
  item: Item,
  candidates: readonly Item[],
  random: RandomSource,
): Question {
  const candidateFilters: ((candidate: Item) => boolean)[] = [
    (candidate) => candidate.categoryId === item.categoryId && candidate.kind === item.kind,
    (candidate) => candidate.categoryId === item.categoryId,
    () => true,
  ];
  const options = [item];
  for (const isCandidate of candidateFilters) {
    for (const candidate of shuffleArray(candidates.filter(isCandidate), random)) {
      if (!options.some((option) => areItemsEquivalent(option, candidate))) {
        options.push(candidate);
      }
      if (options.length === OPTION_COUNT) {
        const shuffled = shuffleArray(options, random);
        return { item, options: shuffled, correctIndex: shuffled.indexOf(item) };
      }
    }
  }
  throw new RangeError(
    `item "${item.id}" has ${options.length} distinct options; OPTION_COUNT is ${OPTION_COUNT}`,
  );
}
