import { createDrivingCatalog } from '../../test/drivingFixtures';
import { type DrivingLesson, selectCategoryLessons, selectListLessons } from './drivingLessons';

function createCategories(itemCounts: Record<string, number>) {
  const catalog = createDrivingCatalog(itemCounts);
  return catalog.categories.map(({ id }) => ({
    categoryId: id,
    items: catalog.getCategoryItems(id),
  }));
}

function describeLessons(lessons: DrivingLesson[]) {
  return lessons.map(({ items }) => `${items[0]?.id}..${items.at(-1)?.id}`);
}

describe('selectCategoryLessons', () => {
  const categories = createCategories({ a: 25, empty: 0, b: 30, small: 3 });

  it('takes 10 items from the stored cursor', () => {
    const lessons = selectCategoryLessons(categories, 'a', { a: 10 }, 5);

    expect(describeLessons(lessons)).toEqual(['a_10..a_19']);
    expect(lessons).toMatchObject([{ categoryId: 'a', nextCursor: 20 }]);
  });

  it('fills the last lesson of a category with its first items and resets the cursor', () => {
    const lessons = selectCategoryLessons(categories, 'a', { a: 20 }, 5);

    expect(describeLessons(lessons)).toEqual(['a_20..a_4']);
    expect(lessons).toMatchObject([{ nextCursor: 0 }]);
  });

  it('takes each item once from a category of fewer than 10', () => {
    const lessons = selectCategoryLessons(categories, 'small', {}, 5);

    expect(describeLessons(lessons)).toEqual(['small_0..small_2']);
  });

  it('continues at the cursor of the next category that has items', () => {
    const lessons = selectCategoryLessons(categories, 'a', { a: 10, b: 20 }, 15);

    expect(describeLessons(lessons)).toEqual(['a_10..a_19', 'a_20..a_4', 'b_20..b_29']);
  });

  it('names the following category as the next one only at the end of a category', () => {
    const lessons = selectCategoryLessons(categories, 'a', { a: 10 }, 15);

    expect(lessons.map(({ nextCategoryId }) => nextCategoryId)).toEqual(['a', 'b', 'b']);
  });

  it('continues with the first category after the last', () => {
    const lessons = selectCategoryLessons(createCategories({ a: 20, b: 10 }), 'b', {}, 15);

    expect(describeLessons(lessons)).toEqual(['b_0..b_9', 'a_0..a_9', 'a_10..a_19']);
  });

  it.each([
    [5, 1],
    [15, 3],
    [30, 6],
    [45, 9],
  ] as const)('fills %d minutes with %d lessons', (lengthMinutes, expectedCount) => {
    const lessons = selectCategoryLessons(createCategories({ a: 50 }), 'a', {}, lengthMinutes);

    expect(lessons).toHaveLength(expectedCount);
  });

  it('wraps a stored cursor that is out of range', () => {
    const lessons = selectCategoryLessons(categories, 'a', { a: 30 }, 5);

    expect(describeLessons(lessons)).toEqual(['a_5..a_14']);
  });

  it('throws for a category without items', () => {
    expect(() => selectCategoryLessons(categories, 'empty', {}, 5)).toThrow(RangeError);
  });
});

describe('selectListLessons', () => {
  function createList(itemCount: number) {
    return { listId: 'list', items: createDrivingCatalog({ a: itemCount }).items };
  }

  it('continues at the stored cursor and starts over at the end', () => {
    const lessons = selectListLessons(createList(30), { list: 10 }, 15);

    expect(describeLessons(lessons)).toEqual(['a_10..a_19', 'a_20..a_29', 'a_0..a_9']);
  });

  it('keeps a list of 12 in order in every lesson', () => {
    const lessons = selectListLessons(createList(12), {}, 15);

    expect(describeLessons(lessons)).toEqual(['a_0..a_9', 'a_2..a_11', 'a_0..a_9']);
  });

  it('takes the last 10 items of a list that has shrunk below its cursor', () => {
    const lessons = selectListLessons(createList(15), { list: 20 }, 5);

    expect(describeLessons(lessons)).toEqual(['a_5..a_14']);
  });

  it('repeats a short list until the length is filled', () => {
    expect(selectListLessons(createList(5), {}, 15)).toHaveLength(6);
  });

  it('throws for an empty list', () => {
    expect(() => selectListLessons(createList(0), {}, 5)).toThrow(RangeError);
  });
});
