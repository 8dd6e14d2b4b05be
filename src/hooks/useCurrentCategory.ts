import { useMemo } from 'react';

import type { Category } from '../domain/content';
import { getCurrentCategoryId } from '../store/selectors';
import { useProgress } from './useProgress';
import { useRuntime } from './useRuntime';

export function useCurrentCategory(): Category {
  const { catalog } = useRuntime();
  const itemProgress = useProgress((state) => state.itemProgress);
  const study = useProgress((state) => state.study);
  return useMemo(
    () => catalog.getCategory(getCurrentCategoryId({ itemProgress, study }, catalog)),
    [catalog, itemProgress, study],
  );
}
