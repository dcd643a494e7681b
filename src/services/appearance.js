// The parts of the screen that the system draws.
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

export const appearance = {
  holdSplash: () => SplashScreen.preventAutoHideAsync(),

  /** The splash goes only once the ground behind it has the theme's colour, so nothing flashes. */
  async show(theme, background) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    await SystemUI.setBackgroundColorAsync(background).finally(SplashScreen.hide);
  },
};
