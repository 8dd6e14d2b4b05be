import type { Item } from './content';
import { getLocalized, type Language, LANGUAGES } from './language';
import { memoizeByIdentity } from './memoize';
import { drawValues, type RandomSource, shuffleArray } from './random';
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

const groupItemsByCategory = memoizeByIdentity((items: readonly Item[]) => {
  const itemsByCategory = new Map<string, Item[]>();
  for (const item of items) {
    const group = itemsByCategory.get(item.categoryId) ?? [];
    group.push(item);
    itemsByCategory.set(item.categoryId, group);
  }
  return itemsByCategory;
});

/** Cached, because normalization is slow on Hermes. */
const getComparisonKeys = memoizeByIdentity((item: Item) =>
  LANGUAGES.flatMap((language) => listItemForms(item, language).map(toComparisonKey)),
);

/** False for an item such as "slider" and "el slider", whose prompt gives the answer away. */
export const isAskable = memoizeByIdentity(
  (item: Item) => toComparisonKey(item.en) !== toComparisonKey(item.es),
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
  const sameCategoryItems = groupItemsByCategory(candidates).get(item.categoryId) ?? [];
  const sameKindItems = sameCategoryItems.filter((candidate) => candidate.kind === item.kind);
  const options = [item];
  for (const pool of [sameKindItems, sameCategoryItems, candidates]) {
    for (const candidate of drawValues(pool, random)) {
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
