type Listener<Event> = (event: Event) => void;

/** `Events` maps each event name to the type of its payload. */
export interface EventEmitter<Events> {
  /** Returns the function that removes the listener. */
  addListener<Name extends keyof Events>(name: Name, listener: Listener<Events[Name]>): () => void;
  emit<Name extends keyof Events>(name: Name, event: Events[Name]): void;
}

export function createEventEmitter<Events>(): EventEmitter<Events> {
  const listenersByName: { [Name in keyof Events]?: Set<Listener<Events[Name]>> } = {};

  return {
    addListener(name, listener) {
      const listeners = (listenersByName[name] ??= new Set());
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(name, event) {
      // Iterates over a copy, so a listener added during this call does not receive the event.
      [...(listenersByName[name] ?? [])].forEach((listener) => listener(event));
    },
  };
}
