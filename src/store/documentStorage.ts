import type { ProgressStore } from '../services/ProgressStore';
import { DOCUMENTS, type StoredDocument } from './schema';

/** Absolute document values by key. Applying them twice gives the same result as once. */
export type Writes = Record<string, unknown>;

/** Throws when the store throws, or the value is not JSON, or it does not match the schema. */
export function readDocument<Value>(
  store: ProgressStore,
  definition: StoredDocument<Value>,
): Value {
  const json = store.get(definition.key);
  return json === undefined ? definition.emptyValue : definition.schema.parse(JSON.parse(json));
}

function applyWrites(store: ProgressStore, writes: Writes): void {
  for (const [key, value] of Object.entries(writes)) {
    store.set(key, JSON.stringify(value));
  }
}

/**
 * The store has no transactions, so a change to several keys is first recorded under one key.
 * If the process dies halfway, `replayPendingWrites` completes the change at the next launch.
 */
export function commitWrites(store: ProgressStore, writes: Writes): void {
  if (Object.keys(writes).length <= 1) {
    applyWrites(store, writes);
    return;
  }
  store.set(DOCUMENTS.pendingWrites.key, JSON.stringify(writes));
  applyWrites(store, writes);
  store.delete(DOCUMENTS.pendingWrites.key);
}

export function replayPendingWrites(store: ProgressStore): void {
  const writes = readDocument(store, DOCUMENTS.pendingWrites);
  if (Object.keys(writes).length > 0) {
    applyWrites(store, writes);
    store.delete(DOCUMENTS.pendingWrites.key);
  }
}
