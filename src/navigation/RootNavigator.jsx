// One stack, with the tabs at its foot.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { HealthScreen, MissedScreen } from '../features/alerts';
import { MoveScreen, RestoredScreen } from '../features/backup';
import { ContactPickerScreen } from '../features/contact-link';
import { PersonScreen } from '../features/contacts-tab';
import { EventDetailScreen, EventEditorScreen } from '../features/events';
import { ContactImportScreen, FileImportScreen } from '../features/import';
import { OnboardingScreen } from '../features/onboarding';
import { AboutScreen, LicencesScreen } from '../features/settings';
import { useSetting } from '../preferences/useSetting';
import { Tabs } from './Tabs';

const Stack = createStackNavigator();

export function RootNavigator() {
  const { dark, colors } = useTheme();
  const [onboarded] = useSetting('onboarded');
  const reducedMotion = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        initialRouteName={onboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(reducedMotion && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        <Stack.Screen name="ContactPicker" component={ContactPickerScreen} />
        <Stack.Screen name="Person" component={PersonScreen} />
        <Stack.Screen name="ContactImport" component={ContactImportScreen} />
        <Stack.Screen name="FileImport" component={FileImportScreen} />
        <Stack.Screen name="Missed" component={MissedScreen} />
        <Stack.Screen name="Health" component={HealthScreen} />
        <Stack.Screen name="Move" component={MoveScreen} />
        <Stack.Screen
          name="Restored"
          component={RestoredScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
