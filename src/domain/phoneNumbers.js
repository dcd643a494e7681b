// Phone numbers as people write them, turned into the forms that we store and open.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

// Contacts apps wrap a pasted number in invisible text-direction marks.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

// Service numbers such as Germany's 116117 have a possible length, but take no country code.
const SHORTEST_FULL_NUMBER = '+376123456'.length;

const tidy = (text) => text.replace(DIRECTION_MARKS, '').trim();

function parse(text, regionCode) {
  const written = tidy(text);
  const parsed = parsePhoneNumberFromString(written, {
    defaultCountry: regionCode ?? undefined,
    extract: false,
  });
  // Possible, not valid: the library's list of ranges in use is only as new as this release.
  if (!parsed?.isPossible()) return null;
  return written.startsWith('+') || parsed.number.length >= SHORTEST_FULL_NUMBER ? parsed : null;
}

/** "+" and digits, or null where there is no such form. `regionCode` may be null. */
export const toInternational = (text, regionCode) => parse(text, regionCode)?.number ?? null;

/** The international form, else the text as written. An extension follows a dialling pause. */
export function toStoredNumber(text, regionCode) {
  const parsed = parse(text, regionCode);
  if (parsed === null) return tidy(text);
  return parsed.ext ? `${parsed.number},${parsed.ext}` : parsed.number;
}

/** A stored number in the groups that its country writes. */
export const toReadable = (stored) => parse(stored, null)?.formatInternational() ?? stored;

// Escaped so that "#" or "?" cannot end the number and start another part of the link.
const toLinkText = (number) => encodeURIComponent(number.replace(/\s/g, '')).replace(/^%2B/, '+');

/** The URL behind each greeting. WhatsApp's is null for a number with no country code. */
export function greetingLinks(phone, regionCode) {
  const stored = toStoredNumber(phone, regionCode);
  const international = toInternational(phone, regionCode);
  return {
    // A comma is a pause in a call, but would add a recipient to a message.
    call: `tel:${stored.split(',').map(toLinkText).join(',')}`,
    sms: `sms:${toLinkText(international ?? stored)}`,
    whatsapp: international === null ? null : `https://wa.me/${international.slice(1)}`,
  };
}
