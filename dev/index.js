// The preview's entry point. The page is a desk with controls, and its frame (`?phone`) is the
// phone, which hands stand-ins to the real App. `&now=2027-01-07T08:00` sets the phone's clock.
import { registerRootComponent } from 'expo';
import { Desk } from './Desk';
import { PhoneScreen } from './PhoneScreen';
import { createPreviewPhone } from './previewPhone';

const query = new URLSearchParams(window.location.search);

if (query.has('phone')) {
  window.phone = createPreviewPhone(query.get('now') ?? Date.now());
  registerRootComponent(() => <PhoneScreen phone={window.phone} />);
} else {
  registerRootComponent(() => <Desk phoneUrl={`/?phone&${query}`} />);
}
