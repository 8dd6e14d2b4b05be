import { createSeededRandom } from '../../../dev/seededRandom';
import { catalog } from '../../../test/createTestRuntime';
import { createItem, createItemProgress } from '../../../test/factories';
import { createRange } from '../arrays';
import { DIRECTIONS, getLanguagePair } from '../language';
import { hasConfusableAnswer } from '../typedAnswerItems';
import {
  createQuestionSequence,
  isShortItem,
  type QuestionSequenceOptions,
} from './questionSequence';

const candidates = createRange(6).map((index) => createItem(`item${index}`));

function drawItemIds(count: number, options: Partial<QuestionSequenceOptions> = {}) {
  const getQuestion = createQuestionSequence({
    candidates,
    categoryId: null,
    progressByCategory: {},
    random: createSeededRandom(),
    ...options,
  });
  return createRange(count).map((index) => getQuestion(index).item.id);
}

it('asks seen items first', () => {
  const progressByCategory = {
    pitching: { item2: createItemProgress(), item5: createItemProgress() },
  };

  expect(drawItemIds(2, { progressByCategory }).sort()).toEqual(['item2', 'item5']);
});

it('asks every item before repeating one', () => {
  expect(new Set(drawItemIds(6)).size).toBe(6);
});

it('never asks an item twice in a row', () => {
  const ids = drawItemIds(200);

  expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
});

it('asks only the chosen category', () => {
  const media = ['first', 'second'].map((id) => createItem(id, { categoryId: 'media' }));

  const ids = drawItemIds(10, { candidates: [...candidates, ...media], categoryId: 'media' });

  expect(new Set(ids)).toEqual(new Set(['first', 'second']));
});

it('skips an ineligible item', () => {
  expect(drawItemIds(20, { isEligible: (item) => item.id !== 'item3' })).not.toContain('item3');
});

it('checks the eligibility of drawn items only', () => {
  const isEligible = jest.fn(() => true);

  drawItemIds(2, { isEligible });

  expect(isEligible).toHaveBeenCalledTimes(2);
});

it.each(DIRECTIONS)('has 10 distinct typed questions in every category for %s', (direction) => {
  const languages = getLanguagePair(direction);

  for (const { id } of catalog.categories) {
    const ids = drawItemIds(10, {
      candidates: catalog.items.filter(isShortItem),
      categoryId: id,
      isEligible: (item) => !hasConfusableAnswer(item, catalog.items, languages),
    });
    expect(new Set(ids).size).toBe(10);
  }
});
