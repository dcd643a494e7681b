import { AppState } from 'react-native';

const LONGEST_IDLE_WAIT = 500;

// iOS reports "inactive" during launch and under a system prompt, with the app on screen.
const isInForeground = () => AppState.currentState !== 'background';

export const lifecycle = {
  isInForeground,

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  /** Resolves once the screen has drawn. Idle callbacks stop off screen, so leaving counts too. */
  async whenIdle() {
    if (!isInForeground()) return;
    let subscription;
    await new Promise((resolve) => {
      requestIdleCallback(resolve, { timeout: LONGEST_IDLE_WAIT });
      subscription = AppState.addEventListener('change', resolve);
    });
    subscription.remove();
  },
};
