/** On-device key-value storage. Every method is synchronous and may throw. */
export interface ProgressStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  clearAll(): void;
}
