import type { GameRules, GameScore, Outcome } from './game';

export const PITCH_DURATION_MS = 6000;
export const MAX_STRIKES = 3;
export const PRACTICE_PITCH_COUNT = 10;

export interface StreetballScore extends GameScore {
  strikes: number;
}

function reduceStreetballScore(score: StreetballScore, outcome: Outcome): StreetballScore {
  return outcome === 'correct'
    ? { ...score, points: score.points + 1 }
    : { ...score, strikes: score.strikes + 1 };
}

export const STREETBALL_RULES: GameRules<StreetballScore> = {
  initialScore: { points: 0, strikes: 0 },
  reduceScore: reduceStreetballScore,
  isGameOver: (score) => score.strikes === MAX_STRIKES,
  questionDurationMs: PITCH_DURATION_MS,
  gameDurationMs: Infinity,
  feedbackDurationMs: { correct: 900, missed: 1800 },
};

export const STREETBALL_PRACTICE_RULES: GameRules<StreetballScore> = {
  ...STREETBALL_RULES,
  isGameOver: (score) => score.points + score.strikes === PRACTICE_PITCH_COUNT,
  questionDurationMs: Infinity,
  feedbackDurationMs: { correct: Infinity, missed: Infinity },
};
