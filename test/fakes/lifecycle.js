// Whether the app is on screen.
import { createListeners } from '../../src/domain/listeners';

export function createFakeLifecycle() {
  const returns = createListeners();
  let inForeground = true;
  return {
    isInForeground: () => inForeground,
    onForeground: returns.add,
    whenIdle: () => Promise.resolve(),

    leave() {
      inForeground = false;
    },
    enter() {
      inForeground = true;
      returns.notify();
    },
  };
}
