import { greetingLinks } from '../../../domain/phoneNumbers';
import { useAttempt } from '../../../hooks/useAttempt';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useWording } from '../../../i18n/WordingProvider';

/** Returns `greet(way, phone)`, where `way` is 'whatsapp', 'call' or 'sms'. */
export function useGreeting() {
  const { t, locale } = useWording();
  const { links } = useServices();
  const attempt = useAttempt();
  const showToast = useToast();

  async function greet(way, phone) {
    const urls = greetingLinks(phone, locale.region);
    const offerSms = (text) =>
      showToast({
        text,
        action: { label: t('contact.sendSms'), onPress: () => attempt(links.open(urls.sms)) },
      });

    if (way !== 'whatsapp') return links.open(urls[way]);
    // With no WhatsApp to take the link, a browser would send the number online.
    if (!(await links.hasWhatsApp())) return offerSms(t('contact.noWhatsApp'));
    if (urls.whatsapp === null) return offerSms(t('contact.noCountryCode'));
    return links.open(urls.whatsapp);
  }

  return (way, phone) => attempt(greet(way, phone));
}
