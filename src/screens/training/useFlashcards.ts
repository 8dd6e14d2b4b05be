import { startTransition, useLayoutEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getElement } from '../../domain/arrays';
import type { Item } from '../../domain/content';
import {
  createFlashcards,
  type FlashcardsEvent,
  type FlashcardsState,
  isDeckFinished,
  isShowingBack,
  reduceFlashcards,
} from '../../domain/flashcards';
import { getLocalized } from '../../domain/language';
import { useLanguages } from '../../hooks/useLanguages';
import { useRuntime } from '../../hooks/useRuntime';
import { useStateMachine } from '../../hooks/useStateMachine';

const EDGE_ON_DEGREES = 90;
const TURN_OUT_TIMING = { duration: 80, easing: Easing.linear };
const TURN_IN_TIMING = { duration: 200, easing: Easing.out(Easing.quad) };

export interface Flashcards {
  item: Item;
  cardIndex: number;
  isFlipped: boolean;
  isCardSeen: boolean;
  rotationDegrees: SharedValue<number>;
  flipCard(): void;
  showNextCard(): void;
}

/**
 * A tap starts turning the card away without a render. The new face renders in a transition
 * meanwhile, and turns in from edge-on when it is committed.
 */
export function useFlashcards(cards: readonly Item[], onFinish: () => void): Flashcards {
  const { progress, clipPlayer } = useRuntime();
  const { target } = useLanguages();
  const isMotionReduced = useReducedMotion();
  const rotationDegrees = useSharedValue(0);

  function handleStateChange(next: FlashcardsState, previous: FlashcardsState): void {
    if (isDeckFinished(next)) {
      onFinish();
      return;
    }
    // With reduced motion, `withTiming` jumps to its target, and the card would blink.
    if (!isMotionReduced) {
      const awayDegrees = isShowingBack(next) ? EDGE_ON_DEGREES : -EDGE_ON_DEGREES;
      rotationDegrees.set(withTiming(awayDegrees, TURN_OUT_TIMING));
    }
    const item = getElement(cards, next.cardIndex);
    if (next.cardIndex !== previous.cardIndex) {
      clipPlayer.stopClip();
    } else if (isShowingBack(next)) {
      clipPlayer.playClip(getLocalized(item, 'audio', target));
    }
    if (next.flipCount === 1) {
      progress.actions.markItemSeen(item);
    }
  }

  const [state, dispatch] = useStateMachine<FlashcardsState, FlashcardsEvent>(
    reduceFlashcards,
    () => createFlashcards(cards.length),
    handleStateChange,
  );

  useLayoutEffect(() => {
    rotationDegrees.set(isShowingBack(state) ? -EDGE_ON_DEGREES : EDGE_ON_DEGREES);
    rotationDegrees.set(withTiming(0, TURN_IN_TIMING));
  }, [rotationDegrees, state]);

  function dispatchInTransition(event: FlashcardsEvent): void {
    startTransition(() => {
      dispatch(event);
    });
  }

  const cardIndex = Math.min(state.cardIndex, cards.length - 1);
  return {
    item: getElement(cards, cardIndex),
    cardIndex,
    isFlipped: isShowingBack(state),
    isCardSeen: state.flipCount > 0,
    rotationDegrees,
    flipCard: () => dispatchInTransition({ type: 'flip' }),
    showNextCard: () => dispatchInTransition({ type: 'next' }),
  };
}
