import fc from 'fast-check';

import { catalog } from '../../test/createTestRuntime';
import {
  calculateScore,
  type ConversationEvent,
  type ConversationState,
  createConversation,
  getCurrentTurn,
  isEpisodeLocked,
  reduceConversation,
} from './conversation';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };

const [episode] = catalog.episodes;
const [firstNode, branchNode] = episode.nodes;
const [wrongReply, , correctReply] = firstNode.replies;

const PICK_WRONG: ConversationEvent = { type: 'reply', reply: wrongReply };
const PICK_CORRECT: ConversationEvent = { type: 'reply', reply: correctReply };
const ADVANCE: ConversationEvent = { type: 'advance' };
const FINISH: ConversationEvent = { type: 'finish' };

function applyEvents(...events: ConversationEvent[]) {
  return events.reduce(reduceConversation, createConversation(episode));
}

it('stays on the node after a wrong reply', () => {
  const state = applyEvents(PICK_WRONG, ADVANCE);

  expect(state.turns).toEqual([
    { node: firstNode, wrongReplies: [wrongReply], acceptedReply: null },
  ]);
});

it.each(branchNode.replies.filter((reply) => reply.correct))(
  'follows the branch to $nextNodeId',
  (reply) => {
    const state = applyEvents(PICK_CORRECT, ADVANCE, { type: 'reply', reply }, ADVANCE);

    expect(getCurrentTurn(state).node.id).toBe(reply.nextNodeId);
  },
);

it('does not count a retry as a first try', () => {
  const state = applyEvents(PICK_WRONG, PICK_CORRECT);

  expect(calculateScore(state)).toEqual({ turnCount: 1, firstTryCount: 0, mistakeCount: 1 });
});

it('ignores a reply of an earlier node', () => {
  const state = applyEvents(PICK_CORRECT, ADVANCE);

  expect(reduceConversation(state, PICK_WRONG)).toBe(state);
});

it('cannot finish before the last reply', () => {
  expect(applyEvents(PICK_CORRECT, FINISH).phase).toBe('replied');
});

it('unlocks only the episode after the completed ones', () => {
  const results = { [episode.id]: { bestMistakes: 3 } };

  const locks = catalog.episodes.map((each) => isEpisodeLocked(each, catalog.episodes, results));

  expect(locks).toEqual([false, false, true, true, true, true]);
});

describe('after any events in any episode', () => {
  /** A number stands for the reply at that index in the current node. */
  const stepArbitrary = fc.oneof(fc.nat(2), fc.constantFrom(ADVANCE, FINISH));

  function createEvent(
    state: ConversationState,
    step: number | ConversationEvent,
  ): ConversationEvent {
    const { replies } = getCurrentTurn(state).node;
    return typeof step === 'number'
      ? { type: 'reply', reply: replies[step % replies.length] }
      : step;
  }

  const stateArbitrary = fc
    .tuple(
      fc.constantFrom(...catalog.episodes),
      fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
    )
    .map(([anyEpisode, steps]) =>
      steps.reduce(
        (state: ConversationState, step) => reduceConversation(state, createEvent(state, step)),
        createConversation(anyEpisode),
      ),
    );

  it('each turn follows from a correct reply to the one before', () => {
    const property = fc.property(stateArbitrary, ({ turns }) => {
      expect(turns.slice(0, -1).map((turn) => turn.acceptedReply)).toMatchObject(
        turns.slice(1).map((turn) => ({ correct: true, nextNodeId: turn.node.id })),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('a repeated event changes nothing', () => {
    const property = fc.property(stateArbitrary, stepArbitrary, (state, step) => {
      const event = createEvent(state, step);
      const nextState = reduceConversation(state, event);

      expect(reduceConversation(nextState, event)).toBe(nextState);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('the episode can still be finished', () => {
    const property = fc.property(stateArbitrary, (initialState) => {
      const finalState = initialState.episode.nodes.reduce((state) => {
        const replyIndex = getCurrentTurn(state).node.replies.findIndex((reply) => reply.correct);
        return [createEvent(state, replyIndex), ADVANCE, FINISH].reduce(reduceConversation, state);
      }, initialState);

      expect(finalState.phase).toBe('finished');
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
