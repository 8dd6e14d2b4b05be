import type { GameRules, GameScore } from './game';

export const DERBY_DURATION_MS = 60_000;

export const DERBY_RULES: GameRules<GameScore> = {
  initialScore: { points: 0 },
  reduceScore: (score, outcome) => (outcome === 'correct' ? { points: score.points + 1 } : score),
  isGameOver: () => false,
  questionDurationMs: Infinity,
  gameDurationMs: DERBY_DURATION_MS,
  // The clock runs during feedback, so random guessing costs more time than it gains.
  feedbackDurationMs: { correct: 400, missed: 1400 },
};
