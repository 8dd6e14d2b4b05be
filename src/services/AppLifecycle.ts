export interface AppLifecycle {
  isForeground(): boolean;
  /** Returns the function that removes the listener. */
  addListener(listener: (isForeground: boolean) => void): () => void;
}
