// Whether the app is on screen.
import { createListeners } from '../../src/domain/listeners';

export function createFakeLifecycle() {
  const returns = createListeners();
  let inForeground = true;
  return {
    isInForeground: () => inForeground,
    onForeground: returns.add,

    leave() {
      inForeground = false;
    },
    enter() {
      inForeground = true;
      returns.notify();
    },
  };
}
