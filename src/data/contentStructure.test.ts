import { findDuplicates } from '../../test/findDuplicates';
import { LANGUAGES } from '../domain/language';
import { bundledContent } from './bundledContent';
import { createCatalog } from './catalog';

const catalog = createCatalog(bundledContent);
const { categories, items, dialogues, episodes, lifeTopics, situations, announcements } = catalog;
const itemIds = new Set(items.map((item) => item.id));

describe('the catalog', () => {
  it.each([
    ['categories', 20, categories],
    ['episodes', 6, episodes],
    ['life topics', 12, lifeTopics],
  ])('lists its %s in order from 1 to %d', (_name, expectedCount, entries) => {
    const expectedOrders = Array.from({ length: expectedCount }, (_, index) => index + 1);

    expect(entries.map((entry) => entry.order)).toEqual(expectedOrders);
  });

  it('has 8 situations', () => {
    expect(situations).toHaveLength(8);
  });

  it('marks the last two categories as life curriculum', () => {
    const lifeCategories = categories.filter((category) => category.isLifeCurriculum);

    expect(lifeCategories).toEqual(categories.slice(-2));
  });

  it('uses each id once', () => {
    const entries = [categories, items, dialogues, episodes, lifeTopics, situations, announcements];

    expect(findDuplicates(entries.flat().map((entry) => entry.id))).toEqual([]);
  });
});

describe('every category', () => {
  it('has at least 50 items', () => {
    expect(categories.filter(({ id }) => catalog.getCategoryItems(id).length < 50)).toEqual([]);
  });

  it('has at least as many phrases as words', () => {
    const invalidCategories = categories.filter(({ id }) => {
      const categoryItems = catalog.getCategoryItems(id);
      const phraseCount = categoryItems.filter((item) => item.kind === 'phrase').length;
      return phraseCount < categoryItems.length / 2;
    });

    expect(invalidCategories).toEqual([]);
  });

  it('has at least 3 dialogues', () => {
    const invalidCategories = categories.filter(
      ({ id }) => dialogues.filter((dialogue) => dialogue.categoryId === id).length < 3,
    );

    expect(invalidCategories).toEqual([]);
  });
});

describe('every dialogue and situation', () => {
  it('has exactly two speakers', () => {
    const invalidEntries = [...dialogues, ...situations].filter(
      ({ lines }) => new Set(lines.map((line) => line.speaker)).size !== 2,
    );

    expect(invalidEntries.map((entry) => entry.id)).toEqual([]);
  });
});

describe('every situation', () => {
  it('refers only to items that exist', () => {
    const lines = situations.flatMap((situation) => situation.lines);

    expect(lines.filter((line) => !itemIds.has(line.itemId))).toEqual([]);
  });

  it('uses an item at most once', () => {
    const duplicateIds = situations.flatMap(({ lines }) =>
      findDuplicates(lines.map((line) => line.itemId)),
    );

    expect(duplicateIds).toEqual([]);
  });
});

describe('every life topic', () => {
  it('refers only to items that exist', () => {
    const phraseItemIds = lifeTopics.flatMap((topic) => topic.phraseItemIds);

    expect(phraseItemIds.filter((itemId) => !itemIds.has(itemId))).toEqual([]);
  });

  it('lists a key phrase at most once', () => {
    expect(lifeTopics.flatMap((topic) => findDuplicates(topic.phraseItemIds))).toEqual([]);
  });

  it('uses each section id once', () => {
    const duplicateIds = lifeTopics.flatMap(({ sections }) =>
      findDuplicates(sections.map((section) => section.id)),
    );

    expect(duplicateIds).toEqual([]);
  });

  it.each(LANGUAGES)('has distinct %s options in each question', (language) => {
    const duplicateOptions = lifeTopics
      .flatMap((topic) => topic.questions)
      .flatMap(({ options }) => findDuplicates(options.map((option) => option[language])));

    expect(duplicateOptions).toEqual([]);
  });

  it('varies the index of the correct option', () => {
    const invalidTopics = lifeTopics.filter(
      ({ questions }) => new Set(questions.map((question) => question.correctIndex)).size === 1,
    );

    expect(invalidTopics.map((topic) => topic.id)).toEqual([]);
  });
});
