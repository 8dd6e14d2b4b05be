import { createFlashcards, isDeckFinished, isShowingBack, reduceFlashcards } from './flashcards';

function applyEvents(...types: ('flip' | 'next')[]) {
  return types.reduce((state, type) => reduceFlashcards(state, { type }), createFlashcards(2));
}

it('shows the back after a flip', () => {
  expect(isShowingBack(applyEvents('flip'))).toBe(true);
});

it('shows the front again after a second flip', () => {
  expect(isShowingBack(applyEvents('flip', 'flip'))).toBe(false);
});

it('shows the front of the next card', () => {
  expect(applyEvents('flip', 'next')).toMatchObject({ cardIndex: 1, flipCount: 0 });
});

it('does not skip a card that was never flipped', () => {
  expect(applyEvents('flip', 'next', 'next').cardIndex).toBe(1);
});

it('is finished after the last card', () => {
  expect(isDeckFinished(applyEvents('flip', 'next', 'flip', 'next'))).toBe(true);
});

it('ignores a flip once it is finished', () => {
  const finished = applyEvents('flip', 'next', 'flip', 'next');

  expect(reduceFlashcards(finished, { type: 'flip' })).toBe(finished);
});
