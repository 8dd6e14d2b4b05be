import { getElement, rotateArray } from './arrays';
import type { Dialogue, Item } from './content';
import { getItemProgress, type ProgressByCategory, summarizeMastery } from './mastery';
import { isAskable } from './questions';

export const SESSION_ITEM_COUNT = 8;
const CATEGORY_ADVANCE_FRACTION = 0.8;

/** Sorts after every ISO 8601 instant. */
const NEVER_SEEN_SORT_KEY = 'never';

/** Sorts by lowest box, then oldest `lastSeenAt`. Never-seen items end their box, in order. */
export function sortByReviewPriority(
  items: readonly Item[],
  progressByCategory: ProgressByCategory,
): Item[] {
  return items
    .map((item, index) => {
      const { box, lastSeenAt } = getItemProgress(progressByCategory, item);
      return { item, index, sortKey: `${box} ${lastSeenAt ?? NEVER_SEEN_SORT_KEY}` };
    })
    .sort((first, second) => {
      if (first.sortKey === second.sortKey) {
        return first.index - second.index;
      }
      return first.sortKey < second.sortKey ? -1 : 1;
    })
    .map(({ item }) => item);
}

/**
 * Returns up to `SESSION_ITEM_COUNT` items of `sourceItems` by review priority. A smaller source is
 * filled from its items' categories in `allItems`. Only items that pass `isEligible` are returned.
 */
export function selectSessionItems(
  sourceItems: readonly Item[],
  allItems: readonly Item[],
  progressByCategory: ProgressByCategory,
  isEligible: (item: Item) => boolean = () => true,
): Item[] {
  function takeItems(items: readonly Item[], count: number): Item[] {
    // Eligibility is checked last and lazily, since it normalizes text.
    const selected: Item[] = [];
    for (const item of sortByReviewPriority(items, progressByCategory)) {
      if (selected.length === count) {
        break;
      }
      if (isEligible(item)) {
        selected.push(item);
      }
    }
    return selected;
  }

  const selected = takeItems(sourceItems, SESSION_ITEM_COUNT);
  if (selected.length === SESSION_ITEM_COUNT) {
    return selected;
  }
  const categoryIds = new Set(sourceItems.map((item) => item.categoryId));
  const fillers = allItems.filter(
    (item) => categoryIds.has(item.categoryId) && !selected.includes(item),
  );
  return [...selected, ...takeItems(fillers, SESSION_ITEM_COUNT - selected.length)];
}

/**
 * Returns the first category, from the last one practiced on, in which less than 80% of the askable
 * items are mastered. When there is none, it returns the last one practiced.
 */
export function selectCurrentCategoryId(
  categoryIds: readonly string[],
  lastPracticedCategoryId: string | null,
  getCategoryItems: (categoryId: string) => readonly Item[],
  progressByCategory: ProgressByCategory,
): string {
  const startIndex = categoryIds.findIndex((id) => id === lastPracticedCategoryId);
  const orderedIds = rotateArray(categoryIds, Math.max(0, startIndex));
  const unfinishedId = orderedIds.find((id) => {
    const items = getCategoryItems(id);
    const { masteredCount } = summarizeMastery(items, progressByCategory);
    if (masteredCount >= CATEGORY_ADVANCE_FRACTION * items.length) {
      return false;
    }
    return masteredCount < CATEGORY_ADVANCE_FRACTION * items.filter(isAskable).length;
  });
  return unfinishedId ?? getElement(orderedIds, 0);
}

/** Returns the next dialogue, in rotation, of the category with the most `cards`. */
export function selectDialogue(
  cards: readonly Item[],
  dialogues: readonly Dialogue[],
  dialogueCursors: Readonly<Record<string, number>>,
): Dialogue {
  function countCards(categoryId: string): number {
    return cards.filter((card) => card.categoryId === categoryId).length;
  }

  const categoryId = cards
    .map((card) => card.categoryId)
    .reduce((mostFrequent, id) => (countCards(id) > countCards(mostFrequent) ? id : mostFrequent));
  const candidates = dialogues.filter((dialogue) => dialogue.categoryId === categoryId);
  return getElement(candidates, (dialogueCursors[categoryId] ?? 0) % candidates.length);
}
