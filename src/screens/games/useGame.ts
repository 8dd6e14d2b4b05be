import { useCallback, useLayoutEffect, useState } from 'react';

import type { Item } from '../../domain/content';
import {
  type Answer,
  countCorrectAnswers,
  createGame,
  type GameAction,
  type GameEvent,
  type GameRules,
  type GameScore,
  type GameState,
  getNextDeadlineMs,
  hasEnded,
  reduceGame,
} from '../../domain/games/game';
import { createQuestionSequence, isShortItem } from '../../domain/games/questionSequence';
import type { Question } from '../../domain/questions';
import { useAnswerRecorder } from '../../hooks/useAnswerRecorder';
import { useRuntime } from '../../hooks/useRuntime';
import { useStateMachine } from '../../hooks/useStateMachine';
import type { ScoredGame } from '../../store/schema';
import { useGameTimers } from './useGameTimers';

interface GameOptions<Score extends GameScore> {
  gameId: ScoredGame;
  rules: GameRules<Score>;
  /** Null stands for all categories. */
  categoryId: string | null;
  /** A practice stores its answers, but no session record and no best score. */
  isPractice?: boolean;
  usesShortItems?: boolean;
  isEligible?(item: Item): boolean;
}

export interface Game<Score extends GameScore = GameScore> {
  gameId: ScoredGame;
  isPractice: boolean;
  /** The best score when the game began, if there was one. */
  previousBest: number | undefined;
  state: GameState<Score>;
  question: Question;
  /** Undefined while the current question is open. */
  answer: Answer | undefined;
  getQuestion(questionIndex: number): Question;
  /** Returns the state after the action. */
  dispatch(action: GameAction): GameState<Score>;
}

/** Runs one game, which starts on mounting. */
export function useGame<Score extends GameScore>({
  gameId,
  rules,
  categoryId,
  isPractice = false,
  usesShortItems = false,
  isEligible,
}: GameOptions<Score>): Game<Score> {
  const { catalog, progress, services } = useRuntime();
  const { clock, random, haptics } = services;
  const recordAnswer = useAnswerRecorder();
  const [{ startedAt, previousBest, getQuestion }] = useState(() => {
    const { itemProgress, results } = progress.state.getState();
    return {
      startedAt: clock.getEpochMs(),
      previousBest: results.gameBests[gameId],
      getQuestion: createQuestionSequence({
        candidates: usesShortItems ? catalog.items.filter(isShortItem) : catalog.items,
        categoryId,
        progressByCategory: itemProgress,
        random,
        isEligible,
      }),
    };
  });

  function storeTransition(next: GameState<Score>, previous: GameState<Score>): void {
    const newAnswer = next.answers[previous.answers.length];
    if (newAnswer?.outcome === 'unanswered') {
      haptics.signalFailure();
    } else if (newAnswer !== undefined) {
      recordAnswer(newAnswer.outcome === 'correct', getQuestion(next.questionIndex).item);
    }
    if (hasEnded(next) && !hasEnded(previous) && !isPractice) {
      progress.actions.completeGame({
        game: gameId,
        categoryId,
        startedAt,
        score: next.score.points,
        correctCount: countCorrectAnswers(next.answers),
      });
    }
  }

  const [state, dispatchEvent] = useStateMachine<GameState<Score>, GameEvent>(
    (current, event) => reduceGame(rules, current, event),
    () => createGame(rules),
    storeTransition,
  );
  const dispatch = useCallback(
    (action: GameAction) => dispatchEvent({ ...action, nowMs: clock.getMonotonicMs() }),
    [clock, dispatchEvent],
  );
  useGameTimers(getNextDeadlineMs(state), dispatch);

  // The question's time starts after its commit, so that a slow render takes none of it.
  useLayoutEffect(() => {
    if (state.phase === 'pending') {
      dispatch({ type: 'present' });
    }
  }, [state, dispatch]);

  return {
    gameId,
    isPractice,
    previousBest,
    state,
    question: getQuestion(state.questionIndex),
    answer: state.answers[state.questionIndex],
    getQuestion,
    dispatch,
  };
}
