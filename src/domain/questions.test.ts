import { createSeededRandom } from '../../dev/seededRandom';
import { createItem } from '../../test/factories';
import type { Item } from './content';
import { buildQuestion, isAskable } from './questions';

const asked = createItem('asked', { en: 'first base', es: 'la primera base' });

function createItems(prefix: string, count: number, changes: Partial<Item> = {}) {
  return Array.from({ length: count }, (_, index) => createItem(`${prefix}${index}`, changes));
}

function getOptionIds(candidates: Item[]) {
  const { options } = buildQuestion(asked, [asked, ...candidates], createSeededRandom());
  return options.map((option) => option.id).sort();
}

it('prefers distractors of the same category and kind', () => {
  const candidates = [
    ...createItems('foreign', 5, { categoryId: 'media' }),
    ...createItems('phrase', 5, { kind: 'phrase' }),
    ...createItems('word', 3),
  ];

  expect(getOptionIds(candidates)).toEqual(['asked', 'word0', 'word1', 'word2']);
});

it('fills a category with fewer than 4 items from other categories', () => {
  const candidates = [...createItems('foreign', 2, { categoryId: 'media' }), createItem('word')];

  expect(getOptionIds(candidates)).toEqual(['asked', 'foreign0', 'foreign1', 'word']);
});

it.each([
  ['the prompt', { en: 'First base' }],
  ['the answer as an alternative', { alternativesEs: ['el primera base'] }],
])('excludes an item that shares %s', (_, changes) => {
  const candidates = [
    createItem('equivalent', changes),
    ...createItems('phrase', 3, { kind: 'phrase' }),
  ];

  expect(getOptionIds(candidates)).not.toContain('equivalent');
});

it('puts the correct option at every index over many questions', () => {
  const random = createSeededRandom();
  const candidates = createItems('word', 5);

  const indexes = Array.from(
    { length: 40 },
    () => buildQuestion(asked, candidates, random).correctIndex,
  );

  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
});

it('does not ask an item whose sides differ only by the article', () => {
  expect(isAskable(createItem('slider', { en: 'slider', es: 'el slider' }))).toBe(false);
});
