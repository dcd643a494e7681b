// Applies the chosen theme to Paper, the status bar and the native window.
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useServices } from '../hooks/useServices';
import { darkTheme, lightTheme } from '../theme/themes';

export function ThemeProvider({ choice, children }) {
  const { appearance, reportError } = useServices();
  const systemScheme = useColorScheme();
  const theme = (choice === 'system' ? systemScheme : choice) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    appearance.show(choice, theme.colors.background).catch(reportError);
  }, [appearance, choice, reportError, theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
