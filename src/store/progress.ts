import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '../domain/dates';
import type { Services } from '../services/Services';
import { createActions, type Dispatch, type ProgressActions } from './actions';
import { commitWrites, readDocument } from './documentStorage';
import {
  EMPTY_PROGRESS_DATA,
  loadProgressData,
  NewerSchemaError,
  type ProgressData,
} from './progressData';
import { DOCUMENTS, type SessionRecord } from './schema';
import { Transaction } from './Transaction';

export type StorageFailure = 'corrupt' | 'newerVersion';

export interface ProgressState extends ProgressData {
  /** Set from a failed read or write until Retry or Reset succeeds. */
  failure: StorageFailure | null;
  today: LocalDate;
}

export interface Progress {
  state: StoreApi<ProgressState>;
  actions: ProgressActions;
  /** Passes the newest records first. After a failure, `onLoad` is called when Retry succeeds. */
  loadRecentSessions(limit: number, onLoad: (records: SessionRecord[]) => void): void;
  refreshToday(): void;
  /** Runs the failed operation again, then those that were deferred behind it. */
  retryStorage(): void;
  resetAll(): void;
}

export function createProgress(
  services: Pick<Services, 'progressStore' | 'clock' | 'random'>,
  categoryIds: readonly string[],
): Progress {
  const { progressStore, clock } = services;
  const state = createStore<ProgressState>(() => ({
    ...EMPTY_PROGRESS_DATA,
    failure: null,
    today: getToday(),
  }));

  /**
   * Storage operations in order. Each returns the function that publishes its result. One that
   * throws stays first in the queue, and so must be safe to run again.
   */
  let operations: (() => () => void)[] = [];

  function getToday(): LocalDate {
    return clock.toLocalTime(clock.getEpochMs()).date;
  }

  function runNextOperation(): void {
    const operation = operations[0];
    if (operation === undefined) {
      return;
    }
    let publishResult: () => void;
    try {
      publishResult = operation();
    } catch (error) {
      state.setState({ failure: error instanceof NewerSchemaError ? 'newerVersion' : 'corrupt' });
      return;
    }
    // The operation leaves the queue last, so that a subscriber's action is queued behind it.
    publishResult();
    operations.shift();
    if (operations.length > 0) {
      runNextOperation();
    } else if (state.getState().failure !== null) {
      state.setState({ failure: null });
    }
  }

  function enqueueOperation(operation: () => () => void): void {
    operations.push(operation);
    if (operations.length === 1) {
      runNextOperation();
    }
  }

  const dispatch: Dispatch = (applyChanges) => {
    // Computed once: a retry repeats the same absolute writes, so that nothing is awarded twice.
    let computed: Transaction | null = null;
    enqueueOperation(() => {
      if (computed === null) {
        const { failure, today, ...data } = state.getState();
        const transaction = new Transaction(data, progressStore);
        applyChanges(transaction);
        computed = transaction;
      }
      const { writes, data } = computed;
      commitWrites(progressStore, writes);
      return () => state.setState(data);
    });
  };

  function readRecentSessions(limit: number): SessionRecord[] {
    const records: SessionRecord[] = [];
    const months = readDocument(progressStore, DOCUMENTS.months).sessions;
    for (const month of [...months].reverse()) {
      if (records.length >= limit) {
        break;
      }
      records.push(...[...readDocument(progressStore, DOCUMENTS.sessions(month))].reverse());
    }
    return records.slice(0, limit);
  }

  enqueueOperation(() => {
    const data = loadProgressData(progressStore, categoryIds);
    return () => state.setState(data);
  });

  return {
    state,
    actions: createActions(dispatch, services),
    loadRecentSessions(limit, onLoad) {
      enqueueOperation(() => {
        const records = readRecentSessions(limit);
        return () => onLoad(records);
      });
    },
    refreshToday() {
      const today = getToday();
      if (today !== state.getState().today) {
        state.setState({ today });
      }
    },
    retryStorage: runNextOperation,
    resetAll() {
      operations = [];
      enqueueOperation(() => {
        progressStore.clearAll();
        return () => state.setState(EMPTY_PROGRESS_DATA);
      });
    },
  };
}
