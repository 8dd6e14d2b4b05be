import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Item } from '../../domain/content';
import { useRuntime } from '../../hooks/useRuntime';
import { listSourceItems } from '../../store/selectors';
import type { StudyListType } from './studyLists';
import { useStudyListItems } from './useStudyListItems';

interface StudyList {
  /** The list as it was when the screen gained focus, so that a removed star can be put back. */
  displayedItems: readonly Item[];
  /** The number of items that are in the list now. */
  itemCount: number;
}

export function useStudyList(listType: StudyListType): StudyList {
  const { catalog, progress } = useRuntime();
  const currentItems = useStudyListItems(listType);
  const [displayedItems, setDisplayedItems] = useState(currentItems);

  useFocusEffect(
    useCallback(() => {
      setDisplayedItems(listSourceItems({ type: listType }, progress.state.getState(), catalog));
    }, [catalog, listType, progress]),
  );

  return { displayedItems, itemCount: currentItems.length };
}
