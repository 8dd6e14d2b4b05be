import type { ProgressStore } from '../../src/services/ProgressStore';

type Operation = 'get' | 'set' | 'delete' | 'clearAll';

const WRITE_OPERATIONS: Operation[] = ['set', 'delete', 'clearAll'];

export type FakeProgressStore = ReturnType<typeof createFakeProgressStore>;

export function createFakeProgressStore(entries: Iterable<[string, string]> = []) {
  const values = new Map(entries);
  let plannedFailure: { operations: Operation[]; skipCount: number } | null = null;

  function throwIfPlanned(operation: Operation, key?: string) {
    if (!plannedFailure?.operations.includes(operation)) {
      return;
    }
    if (plannedFailure.skipCount > 0) {
      plannedFailure.skipCount -= 1;
      return;
    }
    plannedFailure = null;
    throw new Error(`planned failure of ${operation} for key ${key}`);
  }

  const store: ProgressStore = {
    get(key) {
      throwIfPlanned('get', key);
      return values.get(key);
    },
    set(key, value) {
      throwIfPlanned('set', key);
      values.set(key, value);
    },
    delete(key) {
      throwIfPlanned('delete', key);
      values.delete(key);
    },
    clearAll() {
      throwIfPlanned('clearAll');
      values.clear();
    },
  };

  return {
    ...store,
    values,
    /** Makes one call throw: the next of the given `kind`, after `skipCount` such calls succeed. */
    failNext(kind: 'read' | 'write' | 'any' = 'any', skipCount = 0) {
      const operations: Operation[] = [
        ...(kind === 'write' ? [] : ['get' as const]),
        ...(kind === 'read' ? [] : WRITE_OPERATIONS),
      ];
      plannedFailure = { operations, skipCount };
    },
    hasPlannedFailure: () => plannedFailure !== null,
    cancelPlannedFailure() {
      plannedFailure = null;
    },
  };
}
