/** A list of callbacks. `add` returns the function that removes one. */
export function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notify(value) {
      for (const listener of [...listeners]) listener(value);
    },
    isEmpty: () => listeners.size === 0,
  };
}
