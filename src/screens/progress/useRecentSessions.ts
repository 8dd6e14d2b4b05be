import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import type { SessionRecord } from '../../store/schema';

const RECENT_SESSION_COUNT = 5;

/** Returns the newest records first, or null before the first read. Reads again on each focus. */
export function useRecentSessions(): SessionRecord[] | null {
  const { progress } = useRuntime();
  const [records, setRecords] = useState<SessionRecord[] | null>(null);

  useFocusEffect(
    useCallback(() => {
      progress.loadRecentSessions(RECENT_SESSION_COUNT, (loadedRecords) => {
        // As a transition, the rows do not delay the frame that switches the tab.
        startTransition(() => setRecords(loadedRecords));
      });
    }, [progress]),
  );
  return records;
}
