// The providers. An entry point hands in the services and the store.
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { OverlayHost } from './src/components/Overlay';
import { ThemeProvider } from './src/components/ThemeProvider';
import { ToastProvider } from './src/components/ToastProvider';
import { ServicesContext, useServices } from './src/hooks/useServices';
import { WordingProvider } from './src/i18n/WordingProvider';
import { Root } from './src/navigation/Root';
import { selectLocale, selectSettings } from './src/preferences/preferencesSlice';
import { openData, selectStartup } from './src/store/startup';
import { FONT_FILES } from './src/theme/fonts';

function InChosenLook() {
  const { reportError } = useServices();
  const dispatch = useDispatch();
  const startup = useSelector(selectStartup);
  const theme = useSelector((state) => selectSettings(state).theme);
  const locale = useSelector(selectLocale);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    dispatch(openData());
  }, [dispatch]);

  useEffect(() => {
    if (fontError) reportError(fontError);
  }, [fontError, reportError]);

  // The splash stays until the stored theme is known, so the wrong one never flashes.
  if (startup === 'opening' || !(fontsLoaded || fontError)) return null;
  return (
    <WordingProvider locale={locale}>
      <ThemeProvider choice={theme}>
        <ToastProvider>
          <OverlayHost>
            <Root />
          </OverlayHost>
        </ToastProvider>
      </ThemeProvider>
    </WordingProvider>
  );
}

export default function App({ services, store }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <InChosenLook />
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
