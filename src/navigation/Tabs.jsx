import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { BackupBanner } from '../features/backup';
import { CalendarScreen } from '../features/calendar';
import { PeopleScreen } from '../features/contacts-tab';
import { UpcomingScreen } from '../features/events';
import { SettingsScreen } from '../features/settings';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator();

const Upcoming = () => <UpcomingScreen gentleBanner={<BackupBanner />} />;

export function Tabs() {
  const { t } = useTranslation();
  useNotificationTaps();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Upcoming"
        component={Upcoming}
        options={{ title: t('tabs.upcoming'), icon: 'bell' }}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={{ title: t('tabs.calendar'), icon: 'calendar-month' }}
      />
      <Tab.Screen
        name="Contacts"
        component={PeopleScreen}
        options={{ title: t('tabs.contacts'), icon: 'account-multiple' }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('tabs.settings'), icon: 'cog' }}
      />
    </Tab.Navigator>
  );
}
