export interface FlashcardsState {
  cardCount: number;
  /** Equals `cardCount` after the last card. */
  cardIndex: number;
  /** The flips of the current card. A card counts as seen when this is at least 1. */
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
