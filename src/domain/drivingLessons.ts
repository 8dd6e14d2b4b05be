import { getElement, rotateArray } from './arrays';
import type { Item } from './content';
import type { DrivingLengthMinutes } from './preferences';

const MAX_LESSON_ITEM_COUNT = 10;
/** The approximate duration of a lesson of `MAX_LESSON_ITEM_COUNT` items. */
const FULL_LESSON_MINUTES = 5;

export interface DrivingLesson {
  /** Null for a lesson from a list. */
  categoryId: string | null;
  /** Set for a lesson from a list. */
  listId?: string;
  items: Item[];
  /** The index of the item that starts the next lesson from the same category or list. */
  nextCursor: number;
  /** Set for a lesson from a category: the same category, or the following one at its end. */
  nextCategoryId?: string;
}

/** By category id or list id. */
type Cursors = Readonly<Record<string, number>>;

export interface ListItems {
  listId: string;
  items: readonly Item[];
}

export interface CategoryItems {
  categoryId: string;
  items: readonly Item[];
}

/** Returns 0 if the lesson at `cursor` reaches the last item. */
function getNextCursor(cursor: number, itemCount: number): number {
  const nextCursor = cursor + MAX_LESSON_ITEM_COUNT;
  return nextCursor < itemCount ? nextCursor : 0;
}

/** Wraps around to the first items, so that the last lesson of a category is a full one. */
function takeLessonItems(items: readonly Item[], cursor: number): Item[] {
  return rotateArray(items, cursor).slice(0, MAX_LESSON_ITEM_COUNT);
}

/** Counts items and not lessons, so that a short list also fills `lengthMinutes`. */
function isLengthReached(
  lessons: readonly DrivingLesson[],
  lengthMinutes: DrivingLengthMinutes,
): boolean {
  if (lengthMinutes === FULL_LESSON_MINUTES) {
    return lessons.length > 0;
  }
  const itemCount = lessons.reduce((sum, lesson) => sum + lesson.items.length, 0);
  return itemCount >= (lengthMinutes / FULL_LESSON_MINUTES) * MAX_LESSON_ITEM_COUNT;
}

/**
 * Starts at the cursor of `firstCategoryId`. At the end of a category it continues at the cursor of
 * the next one, and after the last category with the first.
 */
export function selectCategoryLessons(
  categories: readonly CategoryItems[],
  firstCategoryId: string,
  storedCursors: Cursors,
  lengthMinutes: DrivingLengthMinutes,
): DrivingLesson[] {
  const playableCategories = categories.filter(({ items }) => items.length > 0);
  let categoryIndex = playableCategories.findIndex(
    ({ categoryId }) => categoryId === firstCategoryId,
  );
  if (categoryIndex === -1) {
    throw new RangeError(`firstCategoryId "${firstCategoryId}" has no items`);
  }

  const cursors = { ...storedCursors };
  const lessons: DrivingLesson[] = [];
  while (!isLengthReached(lessons, lengthMinutes)) {
    const { categoryId, items } = getElement(playableCategories, categoryIndex);
    // A stored cursor is out of range if an update removed items from the category.
    const cursor = (cursors[categoryId] ?? 0) % items.length;
    const nextCursor = getNextCursor(cursor, items.length);
    cursors[categoryId] = nextCursor;
    if (nextCursor === 0) {
      categoryIndex = (categoryIndex + 1) % playableCategories.length;
    }
    const nextCategoryId = getElement(playableCategories, categoryIndex).categoryId;
    lessons.push({ categoryId, items: takeLessonItems(items, cursor), nextCursor, nextCategoryId });
  }
  return lessons;
}

/**
 * Starts at the cursor of `listId`, and starts over after the last item. No lesson wraps around,
 * because a situation's lines must stay in order: the last lesson overlaps the previous one.
 */
export function selectListLessons(
  { listId, items }: ListItems,
  storedCursors: Cursors,
  lengthMinutes: DrivingLengthMinutes,
): DrivingLesson[] {
  if (items.length === 0) {
    throw new RangeError(`listId "${listId}" has no items`);
  }

  const maxStartIndex = Math.max(0, items.length - MAX_LESSON_ITEM_COUNT);
  let cursor = storedCursors[listId] ?? 0;
  const lessons: DrivingLesson[] = [];
  while (!isLengthReached(lessons, lengthMinutes)) {
    const lessonItems = takeLessonItems(items, Math.min(cursor, maxStartIndex));
    cursor = getNextCursor(cursor, items.length);
    lessons.push({ categoryId: null, listId, items: lessonItems, nextCursor: cursor });
  }
  return lessons;
}
