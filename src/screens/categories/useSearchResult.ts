import { useMemo } from 'react';

import { searchItems, type SearchResult } from '../../domain/search';
import { createNoteIndex } from '../../domain/searchIndex';
import { useProgress } from '../../hooks/useProgress';
import { useItemIndex } from './useItemIndex';

/** Returns null while a query is waiting for the index. */
export function useSearchResult(query: string): SearchResult | null {
  const itemIndex = useItemIndex();
  const notes = useProgress((state) => state.notes);
  const noteIndex = useMemo(() => createNoteIndex(notes), [notes]);

  return useMemo(() => {
    if (itemIndex === null) {
      return query === '' ? { status: 'blank' } : null;
    }
    return searchItems(query, itemIndex, noteIndex);
  }, [query, itemIndex, noteIndex]);
}
