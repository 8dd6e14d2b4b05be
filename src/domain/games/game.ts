import {
  hasExpired,
  pauseTimer,
  resumeTimer,
  startTimer,
  type Timer,
  UNLIMITED_TIMER,
} from './timer';

/** Shows the last play, and keeps a late tap off the buttons of the result screen. */
const ENDING_DURATION_MS = 1600;

/**
 * The options appear under the finger that started or resumed the game. Answers are ignored for
 * this long, so that the second tap of a double tap picks none. The timers run meanwhile.
 */
export const ANSWER_DELAY_MS = 300;

/** `unanswered` is a timeout or a pass. */
export type Outcome = 'correct' | 'wrong' | 'unanswered';

export interface Answer {
  outcome: Outcome;
  /** The picked option of a multiple-choice question. */
  pickedIndex?: number;
  /** The exact spelling of what a correct typed answer matched. */
  matchedText?: string;
}

export interface GameScore {
  /** Hits, runs or home runs: the value that a best score compares. */
  points: number;
}

/** What differs between the games. A duration of `Infinity` is no limit. */
export interface GameRules<Score extends GameScore> {
  initialScore: Score;
  reduceScore(score: Score, outcome: Outcome): Score;
  isGameOver(score: Score): boolean;
  questionDurationMs: number;
  gameDurationMs: number;
  /** Feedback without a limit waits for a `continue` event. */
  feedbackDurationMs: { correct: number; missed: number };
}

/**
 * A question is `pending` until its `present` event reports it visible, which starts its timer.
 * The score is final from `ending` on.
 */
export type GamePhase = 'pending' | 'question' | 'feedback' | 'ending' | 'finished';

export interface GameState<Score extends GameScore> {
  phase: GamePhase;
  isPaused: boolean;
  score: Score;
  questionIndex: number;
  /** By question index. */
  answers: readonly Answer[];
  phaseTimer: Timer;
  gameTimer: Timer;
  /** Monotonic time before which an answer is ignored. */
  earliestAnswerMs: number;
}

export type GameAction =
  | { type: 'answer'; answer: Answer }
  | { type: 'present' | 'tick' | 'continue' | 'pause' | 'resume' };

/** `nowMs` is monotonic time. */
export type GameEvent = GameAction & { nowMs: number };

export function createGame<Score extends GameScore>(rules: GameRules<Score>): GameState<Score> {
  return {
    phase: 'pending',
    isPaused: false,
    score: rules.initialScore,
    questionIndex: 0,
    answers: [],
    phaseTimer: UNLIMITED_TIMER,
    gameTimer: UNLIMITED_TIMER,
    earliestAnswerMs: 0,
  };
}

export function hasEnded({ phase }: GameState<GameScore>): boolean {
  return phase === 'ending' || phase === 'finished';
}

/** Returns the monotonic time at which the game needs a `tick`, or `Infinity`. */
export function getNextDeadlineMs(state: GameState<GameScore>): number {
  if (state.isPaused || state.phase === 'finished') {
    return Infinity;
  }
  const gameDeadlineMs = hasEnded(state) ? Infinity : state.gameTimer.deadlineMs;
  return Math.min(state.phaseTimer.deadlineMs, gameDeadlineMs);
}

export function countCorrectAnswers(answers: readonly Answer[]): number {
  return answers.filter((answer) => answer.outcome === 'correct').length;
}

function endGame<Score extends GameScore>(
  state: GameState<Score>,
  nowMs: number,
): GameState<Score> {
  return { ...state, phase: 'ending', phaseTimer: startTimer(ENDING_DURATION_MS, nowMs) };
}

function presentQuestion<Score extends GameScore>(
  rules: GameRules<Score>,
  state: GameState<Score>,
  nowMs: number,
): GameState<Score> {
  const isFirst = state.questionIndex === 0;
  return {
    ...state,
    phase: 'question',
    phaseTimer: startTimer(rules.questionDurationMs, nowMs),
    gameTimer: isFirst ? startTimer(rules.gameDurationMs, nowMs) : state.gameTimer,
    earliestAnswerMs: isFirst ? nowMs + ANSWER_DELAY_MS : state.earliestAnswerMs,
  };
}

function applyAnswer<Score extends GameScore>(
  rules: GameRules<Score>,
  state: GameState<Score>,
  answer: Answer,
  nowMs: number,
): GameState<Score> {
  const score = rules.reduceScore(state.score, answer.outcome);
  const answered = { ...state, score, answers: [...state.answers, answer] };
  if (rules.isGameOver(score)) {
    return endGame(answered, nowMs);
  }
  const durationMs = rules.feedbackDurationMs[answer.outcome === 'correct' ? 'correct' : 'missed'];
  return { ...answered, phase: 'feedback', phaseTimer: startTimer(durationMs, nowMs) };
}

/** Moves to the next phase, as when the phase's timer expires. */
function completePhase<Score extends GameScore>(
  rules: GameRules<Score>,
  state: GameState<Score>,
  nowMs: number,
): GameState<Score> {
  switch (state.phase) {
    case 'pending':
      return presentQuestion(rules, state, nowMs);
    case 'question':
      return applyAnswer(rules, state, { outcome: 'unanswered' }, nowMs);
    case 'feedback':
      return {
        ...state,
        phase: 'pending',
        questionIndex: state.questionIndex + 1,
        phaseTimer: UNLIMITED_TIMER,
      };
    default:
      return { ...state, phase: 'finished' };
  }
}

function setPaused<Score extends GameScore>(
  state: GameState<Score>,
  isPaused: boolean,
  nowMs: number,
): GameState<Score> {
  if (state.isPaused === isPaused || hasEnded(state)) {
    return state;
  }
  const updateTimer = isPaused ? pauseTimer : resumeTimer;
  return {
    ...state,
    isPaused,
    phaseTimer: updateTimer(state.phaseTimer, nowMs),
    gameTimer: updateTimer(state.gameTimer, nowMs),
    earliestAnswerMs: isPaused ? state.earliestAnswerMs : nowMs + ANSWER_DELAY_MS,
  };
}

/**
 * Returns `state` itself for an event that does not apply, such as a second tap. An expired timer
 * takes precedence over the event, so a late answer loses to the timeout even before its `tick`.
 */
export function reduceGame<Score extends GameScore>(
  rules: GameRules<Score>,
  state: GameState<Score>,
  event: GameEvent,
): GameState<Score> {
  const { type, nowMs } = event;
  const { phase } = state;
  if (type === 'pause' || type === 'resume') {
    return setPaused(state, type === 'pause', nowMs);
  }
  if (state.isPaused || phase === 'finished') {
    return state;
  }
  if (phase !== 'ending' && hasExpired(state.gameTimer, nowMs)) {
    return endGame(state, nowMs);
  }
  if (
    hasExpired(state.phaseTimer, nowMs) ||
    (type === 'present' && phase === 'pending') ||
    (type === 'continue' && phase === 'feedback')
  ) {
    return completePhase(rules, state, nowMs);
  }
  return type === 'answer' && phase === 'question' && nowMs >= state.earliestAnswerMs
    ? applyAnswer(rules, state, event.answer, nowMs)
    : state;
}
