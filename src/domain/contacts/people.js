// A person's name and numbers, and keys under which two ways of writing one compare as equal.
import { MAX_TITLE_LENGTH } from '../limits';
import { fold } from '../text';

// Spaces and punctuation: ASCII, general and CJK.
const WORD_BREAKS = /[\s!-/:-@[-`{-~\u2000-\u206f\u3001-\u3003\u30fb]+/;

// The end of a number is the same with or without its country code, and needs no slow parsing.
// It is too short to prove anything alone.
const KEY_DIGITS = 7;

const MOBILE_LABELS = /mobile|iphone|cell/i;

export const isMobile = (phone) => MOBILE_LABELS.test(phone.label);

export const preferredPhone = (phones) => phones.find(isMobile) ?? phones[0];

/** An imported event's title. Cut by characters, so that no emoji is split. */
export const titleFor = (name) => [...name.trim()].slice(0, MAX_TITLE_LENGTH).join('').trim();

export const wordsOf = (name) => fold(name).split(WORD_BREAKS).filter(Boolean);

/** Ignores case, accents, punctuation and the order of words. */
export const nameKey = (name) => wordsOf(name).sort().join(' ') || name.trim();

const digitsOf = (number) => number.normalize('NFKC').replace(/\D/g, '');

export const numberKey = (number) => digitsOf(number).slice(-KEY_DIGITS) || number.trim();

// Dialled before a number and no part of it: zeros in most countries, 8 in Russia.
const DIALLING_PREFIX = /^(0+|8(?=\d{10}$))/;

/** Whether `full` is the number `written`, with at most a country or area code added. */
export function isFullFormOf(full, written) {
  const digits = digitsOf(written).replace(DIALLING_PREFIX, '');
  return digits.length < KEY_DIGITS ? full === written : digitsOf(full).endsWith(digits);
}

/** Shared by the events of one linked person; null for an event with nobody. */
export function personKey({ contactId, contactName, contactPhone }) {
  if (!contactName && !contactPhone) return null;
  // An id alone may have passed to someone else, and each event may use another of their numbers.
  if (contactId && contactName) return `id|${contactId}|${nameKey(contactName)}`;
  return `number|${numberKey(contactPhone ?? '')}|${nameKey(contactName ?? '')}`;
}
