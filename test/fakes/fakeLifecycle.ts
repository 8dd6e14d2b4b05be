export function createFakeLifecycle() {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    addListener(listener: (isForeground: boolean) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setForeground(value: boolean) {
      isForeground = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
