import { useMemo } from 'react';

import { summarizeMastery } from '../domain/mastery';
import { useProgress } from './useProgress';
import { useRuntime } from './useRuntime';

export function useMasteredCount(): number {
  const { items } = useRuntime().catalog;
  const itemProgress = useProgress((state) => state.itemProgress);
  return useMemo(() => summarizeMastery(items, itemProgress).masteredCount, [items, itemProgress]);
}
