import { AppState } from 'react-native';
import { lifecycle } from '../../src/services/lifecycle';

test('work that waits for an idle screen goes ahead when the owner leaves the app', async () => {
  AppState.currentState = 'active';
  // Android runs no idle callback once the app is off screen.
  globalThis.requestIdleCallback = () => {};
  const waiting = lifecycle.whenIdle();

  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('background');

  await expect(waiting).resolves.toBeUndefined();
});
