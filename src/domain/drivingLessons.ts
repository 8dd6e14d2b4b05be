import { getElement, rotateArray } from './arrays';
import type { Item } from './content';
import type { DrivingLengthMinutes } from './preferences';

const MAX_LESSON_ITEM_COUNT = 10;
/** The approximate duration of a lesson of `MAX_LESSON_ITEM_COUNT` items. */
const FULL_LESSON_MINUTES = 5;

export interface DrivingLesson {
  /** Null for a lesson from a plain list of items. */
  categoryId: string | null;
  items: Item[];
  /** The index of the item that starts the next lesson from the same category or list. */
  nextCursor: number;
}

export interface CategoryItems {
  categoryId: string;
  items: readonly Item[];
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
  storedCursors: Readonly<Record<string, number>>,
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
    const isLastLesson = cursor + MAX_LESSON_ITEM_COUNT >= items.length;
    const nextCursor = isLastLesson ? 0 : cursor + MAX_LESSON_ITEM_COUNT;
    lessons.push({ categoryId, items: takeLessonItems(items, cursor), nextCursor });
    cursors[categoryId] = nextCursor;
    if (isLastLesson) {
      categoryIndex = (categoryIndex + 1) % playableCategories.length;
    }
  }
  return lessons;
}

/** Starts at the first of `items` and cycles through them. */
export function selectListLessons(
  items: readonly Item[],
  lengthMinutes: DrivingLengthMinutes,
): DrivingLesson[] {
  if (items.length === 0) {
    throw new RangeError('items is empty');
  }

  const lessons: DrivingLesson[] = [];
  let cursor = 0;
  while (!isLengthReached(lessons, lengthMinutes)) {
    const lessonItems = takeLessonItems(items, cursor);
    cursor = (cursor + lessonItems.length) % items.length;
    lessons.push({ categoryId: null, items: lessonItems, nextCursor: cursor });
  }
  return lessons;
}
