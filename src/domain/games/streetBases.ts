import type { GameRules, GameScore, Outcome } from './game';

/** In running order, from home. */
export const BASES = ['busStop', 'sewerCap', 'car', 'cautionSign'] as const;
export const MAX_OUTS = 3;

export type BasesPlay = 'advance' | 'run' | 'miss' | 'out';

export interface BasesScore extends GameScore {
  /** The runner's index in `BASES`. */
  baseIndex: number;
  outs: number;
  /** Null before the first answer. A wrong answer that follows a `miss` is an `out`. */
  lastPlay: { type: BasesPlay; startBaseIndex: number } | null;
}

function getPlay(score: BasesScore, outcome: Outcome): BasesPlay {
  if (outcome === 'correct') {
    return score.baseIndex === BASES.length - 1 ? 'run' : 'advance';
  }
  return score.lastPlay?.type === 'miss' ? 'out' : 'miss';
}

function reduceBasesScore(score: BasesScore, outcome: Outcome): BasesScore {
  const lastPlay = { type: getPlay(score, outcome), startBaseIndex: score.baseIndex };
  switch (lastPlay.type) {
    case 'advance':
      return { ...score, lastPlay, baseIndex: score.baseIndex + 1 };
    case 'run':
      return { ...score, lastPlay, baseIndex: 0, points: score.points + 1 };
    case 'miss':
      return { ...score, lastPlay };
    case 'out':
      return { ...score, lastPlay, baseIndex: 0, outs: score.outs + 1 };
  }
}

export const STREET_BASES_RULES: GameRules<BasesScore> = {
  initialScore: { points: 0, baseIndex: 0, outs: 0, lastPlay: null },
  reduceScore: reduceBasesScore,
  isGameOver: (score) => score.outs === MAX_OUTS,
  questionDurationMs: Infinity,
  gameDurationMs: Infinity,
  feedbackDurationMs: { correct: 1200, missed: 2000 },
};
