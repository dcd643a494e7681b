import { AppState } from 'react-native';

export const lifecycle = {
  // iOS reports "inactive" during launch and under a system prompt, with the app on screen.
  isInForeground: () => AppState.currentState !== 'background',

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
