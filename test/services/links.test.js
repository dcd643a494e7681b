import { canOpenURL, openURL } from 'expo-linking';
import { links } from '../../src/services/links';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

const phoneOpens = (...schemes) =>
  canOpenURL.mockImplementation(async (url) => schemes.includes(url.split(':')[0]));

test('a browser alone does not count as WhatsApp', async () => {
  phoneOpens('https');
  expect(await links.hasWhatsApp()).toBe(false);
});

test('WhatsApp is found by its own scheme', async () => {
  phoneOpens('https', 'whatsapp');
  expect(await links.hasWhatsApp()).toBe(true);
});

test('a link that no app takes is reported', async () => {
  openURL.mockImplementation((url) => Promise.reject(new Error(`Could not open ${url}`)));
  await expect(links.open('tel:+447700900123')).rejects.toThrow('tel:+447700900123');
});
