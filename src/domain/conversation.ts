import { getElement } from './arrays';
import type { Episode, EpisodeNode, EpisodeReply } from './content';

/** One line of the coach, and the user's attempts to answer it. */
export interface Turn {
  node: EpisodeNode;
  /** In the order in which they were picked. */
  wrongReplies: readonly EpisodeReply[];
  /** Null until a correct reply is picked. */
  acceptedReply: EpisodeReply | null;
}

export interface ConversationState {
  episode: Episode;
  /** Never empty. The last turn is the current one. */
  turns: readonly Turn[];
  /** `replied` lies between a correct reply and the next line; `ended` follows the last reply. */
  phase: 'choosing' | 'replied' | 'ended' | 'finished';
}

export type ConversationEvent =
  { type: 'reply'; reply: EpisodeReply } | { type: 'advance' } | { type: 'finish' };

export interface ConversationScore {
  turnCount: number;
  /** The turns answered without a mistake. Only these earn answer XP. */
  firstTryCount: number;
  mistakeCount: number;
}

function createTurn(node: EpisodeNode): Turn {
  return { node, wrongReplies: [], acceptedReply: null };
}

export function createConversation(episode: Episode): ConversationState {
  return { episode, turns: [createTurn(getElement(episode.nodes, 0))], phase: 'choosing' };
}

export function getCurrentTurn({ turns }: ConversationState): Turn {
  return getElement(turns, turns.length - 1);
}

/** Returns undefined before the current turn is answered, and after the episode's last reply. */
export function findNextNode(state: ConversationState): EpisodeNode | undefined {
  const nextNodeId = getCurrentTurn(state).acceptedReply?.nextNodeId;
  return state.episode.nodes.find((node) => node.id === nextNodeId);
}

/** True from the accepted last reply on. */
export function isConversationCompleted(state: ConversationState): boolean {
  return getCurrentTurn(state).acceptedReply !== null && findNextNode(state) === undefined;
}

export function isFirstTry(turn: Turn): boolean {
  return turn.acceptedReply !== null && turn.wrongReplies.length === 0;
}

function applyReply(state: ConversationState, reply: EpisodeReply): ConversationState {
  const turn = getCurrentTurn(state);
  if (!turn.node.replies.includes(reply) || turn.wrongReplies.includes(reply)) {
    return state;
  }
  const earlierTurns = state.turns.slice(0, -1);
  if (reply.correct) {
    const turns = [...earlierTurns, { ...turn, acceptedReply: reply }];
    return { ...state, turns, phase: 'replied' };
  }
  const wrongReplies = [...turn.wrongReplies, reply];
  return { ...state, turns: [...earlierTurns, { ...turn, wrongReplies }] };
}

function applyAdvance(state: ConversationState): ConversationState {
  const nextNode = findNextNode(state);
  if (nextNode === undefined) {
    return { ...state, phase: 'ended' };
  }
  return { ...state, turns: [...state.turns, createTurn(nextNode)], phase: 'choosing' };
}

/** Returns `state` itself for an event that does not apply, such as a second tap. */
export function reduceConversation(
  state: ConversationState,
  event: ConversationEvent,
): ConversationState {
  switch (event.type) {
    case 'reply':
      return state.phase === 'choosing' ? applyReply(state, event.reply) : state;
    case 'advance':
      return state.phase === 'replied' ? applyAdvance(state) : state;
    case 'finish':
      return state.phase === 'ended' ? { ...state, phase: 'finished' } : state;
  }
}

export function calculateScore({ turns }: ConversationState): ConversationScore {
  return {
    turnCount: turns.length,
    firstTryCount: turns.filter(isFirstTry).length,
    mistakeCount: turns.flatMap((turn) => turn.wrongReplies).length,
  };
}

export function countCompletedEpisodes(
  episodes: readonly Episode[],
  resultsByEpisodeId: Readonly<Record<string, unknown>>,
): number {
  return episodes.filter(({ id }) => resultsByEpisodeId[id] !== undefined).length;
}

/** An episode is locked until the one before it has a result. */
export function isEpisodeLocked(
  episode: Episode,
  episodes: readonly Episode[],
  resultsByEpisodeId: Readonly<Record<string, unknown>>,
): boolean {
  const previousEpisode = episodes.find(({ order }) => order === episode.order - 1);
  return previousEpisode !== undefined && resultsByEpisodeId[previousEpisode.id] === undefined;
}
