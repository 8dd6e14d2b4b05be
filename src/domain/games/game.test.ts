import fc from 'fast-check';

import { DERBY_DURATION_MS, DERBY_RULES } from './derby';
import {
  countCorrectAnswers,
  createGame,
  type GameAction,
  type GameRules,
  type GameScore,
  type GameState,
  getNextDeadlineMs,
  hasEnded,
  reduceGame,
} from './game';
import { MAX_STRIKES, STREETBALL_PRACTICE_RULES, STREETBALL_RULES } from './streetball';
import { BASES, MAX_OUTS, STREET_BASES_RULES } from './streetBases';

const CORRECT: GameAction = { type: 'answer', answer: { outcome: 'correct' } };
const WRONG: GameAction = { type: 'answer', answer: { outcome: 'wrong' } };
const TICK: GameAction = { type: 'tick' };
const PAUSE: GameAction = { type: 'pause' };
const RESUME: GameAction = { type: 'resume' };
const PRESENT: GameAction = { type: 'present' };

/** Presents the first question at 0 ms, then applies each action at its time. */
function playGame<Score extends GameScore>(rules: GameRules<Score>, steps: [number, GameAction][]) {
  return steps.reduce(
    (state, [nowMs, action]) => reduceGame(rules, state, { ...action, nowMs }),
    reduceGame(rules, createGame(rules), { ...PRESENT, nowMs: 0 }),
  );
}

describe('a Streetball pitch', () => {
  it.each<[string, [number, GameAction][], string]>([
    [
      'an answer just before the timeout',
      [
        [5999, CORRECT],
        [6000, TICK],
      ],
      'correct',
    ],
    [
      'an answer at the timeout, before its tick',
      [
        [6000, CORRECT],
        [6000, TICK],
      ],
      'unanswered',
    ],
    [
      'an answer at the timeout, after its tick',
      [
        [6000, TICK],
        [6000, CORRECT],
      ],
      'unanswered',
    ],
    [
      'a double tap',
      [
        [1000, WRONG],
        [1000, CORRECT],
      ],
      'wrong',
    ],
    [
      'a pause at the timeout',
      [
        [6000, PAUSE],
        [6000, TICK],
        [9000, RESUME],
        [9000, TICK],
      ],
      'unanswered',
    ],
  ])('has one outcome for %s', (_, steps, outcome) => {
    expect(playGame(STREETBALL_RULES, steps).answers).toEqual([{ outcome }]);
  });

  it('resumes with the time that remained', () => {
    const state = playGame(STREETBALL_RULES, [
      [2000, PAUSE],
      [5000, PAUSE],
      [50_000, RESUME],
    ]);

    expect(getNextDeadlineMs(state)).toBe(54_000);
  });

  it('starts its time when it is presented', () => {
    const state = playGame(STREETBALL_RULES, [
      [500, CORRECT],
      [2000, TICK],
      [2500, PRESENT],
    ]);

    expect(getNextDeadlineMs(state)).toBe(8500);
  });
});

describe('the answer delay', () => {
  const RESUMED_AT_5000: [number, GameAction][] = [
    [1000, PAUSE],
    [5000, RESUME],
  ];

  it.each([
    [299, 0],
    [300, 1],
  ])('at %d ms after the start admits %d answers', (delayMs, answerCount) => {
    expect(playGame(DERBY_RULES, [[delayMs, CORRECT]]).answers).toHaveLength(answerCount);
  });

  it.each([
    [299, 0],
    [300, 1],
  ])('at %d ms after a resume admits %d answers', (delayMs, answerCount) => {
    const state = playGame(DERBY_RULES, [...RESUMED_AT_5000, [5000 + delayMs, CORRECT]]);

    expect(state.answers).toHaveLength(answerCount);
  });

  it('does not apply to a later question', () => {
    const state = playGame(DERBY_RULES, [
      [500, CORRECT],
      [1000, TICK],
      [1000, PRESENT],
      [1000, CORRECT],
    ]);

    expect(state.answers).toHaveLength(2);
  });
});

it('sets no deadline for the feedback of a practice', () => {
  expect(getNextDeadlineMs(playGame(STREETBALL_PRACTICE_RULES, [[500, WRONG]]))).toBe(Infinity);
});

it('does not count a Derby answer at 60 s', () => {
  expect(playGame(DERBY_RULES, [[60_000, CORRECT]])).toMatchObject({
    phase: 'ending',
    answers: [],
  });
});

describe('for any sequence of events', () => {
  const actions = fc.constantFrom(
    CORRECT,
    CORRECT,
    WRONG,
    TICK,
    PRESENT,
    PRESENT,
    PRESENT,
    PAUSE,
    RESUME,
    RESUME,
  );
  const stepLists = fc.array(fc.tuple(fc.integer({ min: 0, max: 3000 }), actions), {
    maxLength: 200,
    size: 'max',
  });

  interface Transition<Score extends GameScore> {
    previous: GameState<Score>;
    next: GameState<Score>;
    /** Unpaused time since the first question was presented. */
    playedMs: number;
  }

  function assertTransitions<Score extends GameScore>(
    rules: GameRules<Score>,
    isValidTransition: (transition: Transition<Score>) => boolean,
  ) {
    const property = fc.property(stepLists, (steps) => {
      let state = playGame(rules, []);
      let nowMs = 0;
      let playedMs = 0;
      return steps.every(([delayMs, action]) => {
        const previous = state;
        nowMs += delayMs;
        playedMs += previous.isPaused ? 0 : delayMs;
        state = reduceGame(rules, previous, { ...action, nowMs });
        return isValidTransition({ previous, next: state, playedMs });
      });
    });
    fc.assert(property, { seed: 2027, numRuns: 200 });
  }

  describe.each<[string, GameRules<GameScore>]>([
    ['Streetball', STREETBALL_RULES],
    ['Street Bases', STREET_BASES_RULES],
    ['Derby', DERBY_RULES],
  ])('in %s', (_, rules) => {
    it('each past question has exactly one answer', () => {
      assertTransitions(rules, ({ next }) =>
        [0, 1].includes(next.answers.length - next.questionIndex),
      );
    });

    it('the score does not change while paused or after the end', () => {
      assertTransitions(
        rules,
        ({ previous, next }) =>
          !(previous.isPaused || hasEnded(previous)) || next.score === previous.score,
      );
    });
  });

  it('every Streetball answer is a hit or a strike', () => {
    assertTransitions(
      STREETBALL_RULES,
      ({ next: { score, answers } }) =>
        score.points === countCorrectAnswers(answers) &&
        score.points + score.strikes === answers.length,
    );
  });

  it('Streetball has ended exactly when there are three strikes', () => {
    assertTransitions(
      STREETBALL_RULES,
      ({ next }) => hasEnded(next) === (next.score.strikes === MAX_STRIKES),
    );
  });

  it('Street Bases has ended exactly when there are three outs', () => {
    assertTransitions(
      STREET_BASES_RULES,
      ({ next }) => hasEnded(next) === (next.score.outs === MAX_OUTS),
    );
  });

  it('every base that the runner gains took a correct answer', () => {
    assertTransitions(
      STREET_BASES_RULES,
      ({ next: { score, answers } }) =>
        score.points * BASES.length + score.baseIndex <= countCorrectAnswers(answers),
    );
  });

  it('Derby neither ends before nor scores after 60 s of unpaused play', () => {
    assertTransitions(DERBY_RULES, ({ previous, next, playedMs }) =>
      playedMs < DERBY_DURATION_MS ? !hasEnded(next) : next.score === previous.score,
    );
  });
});
