import { useEffect, useState } from 'react';

import { getElement } from '../../domain/arrays';
import type { Episode, EpisodeReply } from '../../domain/content';
import {
  calculateScore,
  type ConversationEvent,
  type ConversationState,
  createConversation,
  findNextNode,
  getCurrentTurn,
  isConversationCompleted,
  isFirstTry,
  reduceConversation,
  type Turn,
} from '../../domain/conversation';
import { getLocalized } from '../../domain/language';
import { useAnswerRecorder } from '../../hooks/useAnswerRecorder';
import { useLanguages } from '../../hooks/useLanguages';
import { useRuntime } from '../../hooks/useRuntime';
import { useStateMachine } from '../../hooks/useStateMachine';

/** Longer than a double tap, so that its second tap cannot land on the next turn's replies. */
export const ADVANCE_DELAY_MS = 1200;

export interface Conversation {
  state: ConversationState;
  /** The stored best when the episode began. Undefined on a first play. */
  previousBestMistakes: number | undefined;
  /** Returns the current turn after the pick. */
  pickReply(reply: EpisodeReply): Turn;
  finishEpisode(): void;
}

export function useConversation(episode: Episode): Conversation {
  const { clipPlayer, progress, services } = useRuntime();
  const { target } = useLanguages();
  const recordAnswer = useAnswerRecorder();
  const [startedAt] = useState(() => services.clock.getEpochMs());
  const [previousBestMistakes] = useState(
    () => progress.state.getState().results.episodes[episode.id]?.bestMistakes,
  );

  function handleReply(next: ConversationState, reply: EpisodeReply): void {
    if (!reply.correct) {
      recordAnswer(false);
      return;
    }
    if (isFirstTry(getCurrentTurn(next))) {
      recordAnswer(true);
    } else {
      services.haptics.signalSuccess();
    }
    const files = [reply, findNextNode(next)]
      .map((line) => line && getLocalized(line, 'audio', target))
      .filter((file) => file !== undefined);
    clipPlayer.playSequence(files);
    if (isConversationCompleted(next)) {
      storeCompletion(next);
    }
  }

  function storeCompletion(next: ConversationState): void {
    const { firstTryCount, mistakeCount } = calculateScore(next);
    progress.actions.completeEpisode({
      episodeId: episode.id,
      startedAt,
      correctCount: firstTryCount,
      mistakeCount,
    });
  }

  const [state, dispatch] = useStateMachine<ConversationState, ConversationEvent>(
    reduceConversation,
    () => createConversation(episode),
    (next, _previous, event) => {
      if (event.type === 'reply') {
        handleReply(next, event.reply);
      } else if (event.type === 'finish') {
        clipPlayer.stopClip();
      }
    },
  );

  const openingFile = getLocalized(getElement(episode.nodes, 0), 'audio', target);
  useEffect(() => clipPlayer.playClip(openingFile), [clipPlayer, openingFile]);

  useEffect(() => {
    if (state.phase !== 'replied') {
      return undefined;
    }
    const timer = setTimeout(() => dispatch({ type: 'advance' }), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state, dispatch]);

  return {
    state,
    previousBestMistakes,
    pickReply: (reply) => getCurrentTurn(dispatch({ type: 'reply', reply })),
    finishEpisode: () => dispatch({ type: 'finish' }),
  };
}
