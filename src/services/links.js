// Opens links in other apps.
import { canOpenURL, openURL } from 'expo-linking';

export const links = {
  // Any browser can open https://wa.me, so only WhatsApp's own scheme shows that it is installed.
  hasWhatsApp: () => canOpenURL('whatsapp://send'),

  /** Rejects when no app takes the link. */
  async open(url) {
    await openURL(url);
  },
};
