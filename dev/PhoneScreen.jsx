// What the simulated phone shows: the real App, or a note that it is closed or switched off.
import { useSyncExternalStore } from 'react';
import App from '../App';
import './desk.css';

export function PhoneScreen({ phone }) {
  const { isOn, store } = useSyncExternalStore(phone.onScreenChange, () => phone.screen);
  if (store) return <App services={phone.services} store={store} />;
  return <p className="idle">{isOn ? 'Chimeday is closed' : 'The phone is off'}</p>;
}
