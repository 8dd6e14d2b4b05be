import { useEffect, useState } from 'react';

import { getElement } from '../domain/arrays';
import { calculateRankIndex, type Rank, RANKS } from '../domain/levels';
import { useProgress, useXp } from './useProgress';
import { useRuntime } from './useRuntime';

export interface Promotion {
  previousRank: Rank;
  rank: Rank;
}

/** Returns the promotion that no earlier result screen has shown, and marks it as shown. */
export function usePromotion(): Promotion | null {
  const { actions } = useRuntime().progress;
  const rankIndex = calculateRankIndex(useXp());
  const celebratedIndex = useProgress((state) => state.profile?.celebratedRankIndex ?? 0);
  const [previousIndex] = useState(celebratedIndex);

  useEffect(() => {
    if (rankIndex > celebratedIndex) {
      actions.markRankCelebrated(rankIndex);
    }
  }, [actions, rankIndex, celebratedIndex]);

  if (rankIndex <= previousIndex) {
    return null;
  }
  return {
    previousRank: getElement<Rank>(RANKS, previousIndex),
    rank: getElement<Rank>(RANKS, rankIndex),
  };
}
