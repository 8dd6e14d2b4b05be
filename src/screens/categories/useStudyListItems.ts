import { useMemo } from 'react';

import type { Item } from '../../domain/content';
import { useProgress } from '../../hooks/useProgress';
import { useRuntime } from '../../hooks/useRuntime';
import { listSourceItems } from '../../store/selectors';
import type { StudyListType } from './studyLists';

export function useStudyListItems(listType: StudyListType): readonly Item[] {
  const { catalog } = useRuntime();
  const itemProgress = useProgress((state) => state.itemProgress);
  const study = useProgress((state) => state.study);
  return useMemo(
    () => listSourceItems({ type: listType }, { itemProgress, study }, catalog),
    [catalog, itemProgress, listType, study],
  );
}
