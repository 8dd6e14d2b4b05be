export interface FlashcardsState {
  cardCount: number;
  /** Equals `cardCount` after the last card. */
  cardIndex: number;
  /** How many times the current card was turned over. It is seen from the first time on. */
  flipCount: number;
}

export type FlashcardsEvent = { type: 'flip' | 'next' };

export function createFlashcards(cardCount: number): FlashcardsState {
  return { cardCount, cardIndex: 0, flipCount: 0 };
}

export function isDeckFinished({ cardIndex, cardCount }: FlashcardsState): boolean {
  return cardIndex === cardCount;
}

export function isShowingBack({ flipCount }: FlashcardsState): boolean {
  return flipCount % 2 === 1;
}

/** Returns `state` itself for an event that does not apply, such as `next` on an unseen card. */
export function reduceFlashcards(state: FlashcardsState, event: FlashcardsEvent): FlashcardsState {
  if (isDeckFinished(state)) {
    return state;
  }
  if (event.type === 'flip') {
    return { ...state, flipCount: state.flipCount + 1 };
  }
  return state.flipCount === 0 ? state : { ...state, cardIndex: state.cardIndex + 1, flipCount: 0 };
}
