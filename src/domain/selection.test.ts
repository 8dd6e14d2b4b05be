import { createItem, createItemProgress } from '../../test/factories';
import { createRange } from './arrays';
import type { Dialogue, Item } from './content';
import {
  selectCurrentCategoryId,
  selectDialogue,
  selectSessionItems,
  sortByReviewPriority,
} from './selection';

function createCategoryItems(categoryId: string) {
  return createRange(10).map((index) => createItem(`${categoryId}${index}`, { categoryId }));
}

function getIds(items: Item[]) {
  return items.map((item) => item.id);
}

describe('sortByReviewPriority', () => {
  const items = ['a', 'b', 'c'].map((id) => createItem(id));

  it('puts the lowest box first', () => {
    const progressByCategory = {
      pitching: {
        a: createItemProgress({ box: 3 }),
        b: createItemProgress({ box: 1 }),
        c: createItemProgress({ box: 2 }),
      },
    };

    expect(getIds(sortByReviewPriority(items, progressByCategory))).toEqual(['b', 'c', 'a']);
  });

  it('puts the oldest item of a box first', () => {
    const progressByCategory = {
      pitching: {
        a: createItemProgress({ lastSeenAt: '2027-03-03T00:00:00.000Z' }),
        b: createItemProgress({ lastSeenAt: '2027-03-02T00:00:00.000Z' }),
        c: createItemProgress({ lastSeenAt: '2027-03-01T00:00:00.000Z' }),
      },
    };

    expect(getIds(sortByReviewPriority(items, progressByCategory))).toEqual(['c', 'b', 'a']);
  });

  it('puts a missed item before the never-seen items, which keep their order', () => {
    const progressByCategory = { pitching: { c: createItemProgress({ wrong: 1 }) } };

    expect(getIds(sortByReviewPriority(items, progressByCategory))).toEqual(['c', 'a', 'b']);
  });
});

describe('selectSessionItems', () => {
  const allItems = [...createCategoryItems('a'), ...createCategoryItems('b')];

  it('fills a short source from the categories of its items', () => {
    const selected = selectSessionItems(allItems.slice(-1), allItems, {});

    expect(getIds(selected)).toEqual(['b9', 'b0', 'b1', 'b2', 'b3', 'b4', 'b5', 'b6']);
  });

  it('replaces an ineligible item with the next one', () => {
    const selected = selectSessionItems(allItems, allItems, {}, (item) => item.id !== 'a0');

    expect(getIds(selected)).toEqual(['a1', 'a2', 'a3', 'a4', 'a5', 'a6', 'a7', 'a8']);
  });
});

describe('selectCurrentCategoryId', () => {
  function masterItems(categoryId: string, count: number) {
    const items = createCategoryItems(categoryId).slice(0, count);
    const entries = items.map(({ id }) => [id, createItemProgress({ box: 4 })]);
    return { [categoryId]: Object.fromEntries(entries) };
  }

  it.each([
    ['begins as the first category', null, {}, 'a'],
    ['is the last category practiced', 'b', {}, 'b'],
    ['stays below 80% mastered', 'a', masterItems('a', 7), 'a'],
    ['advances at 80% mastered', 'a', masterItems('a', 8), 'b'],
    ['wraps to an unfinished earlier category', 'b', masterItems('b', 10), 'a'],
    [
      'stays when every category is mastered',
      'b',
      { ...masterItems('a', 10), ...masterItems('b', 10) },
      'b',
    ],
  ])('%s', (_, lastPracticedId, progressByCategory, expectedId) => {
    expect(
      selectCurrentCategoryId(['a', 'b'], lastPracticedId, createCategoryItems, progressByCategory),
    ).toBe(expectedId);
  });
});

describe('selectDialogue', () => {
  const dialogues = ['a1', 'b1', 'b2'].map((id) => ({ id, categoryId: id[0] }) as Dialogue);
  const cards = [...createCategoryItems('a').slice(0, 3), ...createCategoryItems('b').slice(0, 5)];

  it('takes the category with the most cards', () => {
    expect(selectDialogue(cards, dialogues, {}).id).toBe('b1');
  });

  it("rotates through the category's dialogues", () => {
    expect(selectDialogue(cards, dialogues, { b: 3 }).id).toBe('b2');
  });
});
