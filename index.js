// The phone's entry point: builds the real services and the store.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import App from './App';
import { createDatabase } from './src/database/createDatabase';
import { syncAlerts } from './src/features/alerts';
import { alertScheduler } from './src/services/alertScheduler';
import { appearance } from './src/services/appearance';
import { registerBackgroundRefill } from './src/services/backgroundRefill';
import { clock } from './src/services/clock';
import { contacts } from './src/services/contacts';
import { files } from './src/services/files';
import { haptics } from './src/services/haptics';
import { lifecycle } from './src/services/lifecycle';
import { links } from './src/services/links';
import { phoneLocale } from './src/services/phoneLocale';
import { phoneSettings } from './src/services/phoneSettings';
import { photos } from './src/services/photos';
import { tones } from './src/services/tones';
import { createStore } from './src/store/createStore';

const services = {
  alertScheduler,
  appearance,
  clock,
  contacts,
  database: createDatabase(openDatabaseAsync),
  files,
  haptics,
  lifecycle,
  links,
  phoneLocale,
  phoneSettings,
  photos,
  // Errors go to the phone's own log and nowhere else.
  reportError: console.error,
  tones,
};
const store = createStore(services);

appearance.holdSplash().catch(services.reportError);
registerBackgroundRefill(() => store.dispatch(syncAlerts()).unwrap());
registerRootComponent(() => <App services={services} store={store} />);
