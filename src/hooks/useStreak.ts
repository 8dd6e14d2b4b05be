import { useMemo } from 'react';

import { calculateStreak } from '../domain/streak';
import { useProgress } from './useProgress';

export function useStreak(): number {
  const goalDates = useProgress((state) => state.goalDates);
  const today = useProgress((state) => state.today);
  return useMemo(() => calculateStreak(goalDates, today), [goalDates, today]);
}
