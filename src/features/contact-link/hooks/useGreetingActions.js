import { useTranslation } from 'react-i18next';
import { useGreeting } from './useGreeting';

const ICONS = { whatsapp: 'whatsapp', call: 'phone-outline', sms: 'message-text-outline' };

/** Button props for WhatsApp, Call and SMS, in that order. None without a number. */
export function useGreetingActions(event) {
  const { t } = useTranslation();
  const greet = useGreeting();
  if (!event?.contactPhone) return [];

  return Object.entries(ICONS).map(([way, icon]) => ({
    icon,
    label: t(`scheduler.${way}`),
    accessibilityLabel: t(`contact.${way}Name`, { name: event.contactName ?? event.contactPhone }),
    onPress: () => greet(way, event.contactPhone),
  }));
}
