import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

import type { LocalDate } from '../../domain/dates';
import { useRuntime } from '../../hooks/useRuntime';
import type { SessionRecord } from '../../store/schema';

const RECENT_SESSION_COUNT = 5;

export interface RecentSession {
  record: SessionRecord;
  /** In the time zone at the time of the read. */
  endDate: LocalDate;
}

/** Returns the newest sessions first, or null before the first read. Reads again on each focus. */
export function useRecentSessions(): RecentSession[] | null {
  const { progress, services } = useRuntime();
  const [sessions, setSessions] = useState<RecentSession[] | null>(null);

  useFocusEffect(
    useCallback(() => {
      progress.loadRecentSessions(RECENT_SESSION_COUNT, (records) => {
        const loadedSessions = records.map((record) => ({
          record,
          endDate: services.clock.toLocalTime(Date.parse(record.endedAt)).date,
        }));
        // As a transition, the rows do not delay the frame that switches the tab.
        startTransition(() => setSessions(loadedSessions));
      });
    }, [progress, services]),
  );
  return sessions;
}
