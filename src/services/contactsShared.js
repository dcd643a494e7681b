// What the two contacts adapters have in common: the permission, and the shape of a contact.
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { CONTACT_DATE_TYPES } from '../domain/contacts/contactDates';
import { isFullFormOf, isMobile } from '../domain/contacts/people';

const grantedAccess = ({ accessPrivileges }) =>
  accessPrivileges === 'limited' ? 'limited' : 'granted';

/** 'denied' only when asking again would show nothing, so that system settings are the way. */
export async function readAccess() {
  const permission = await getPermissionsAsync();
  if (permission.granted) return grantedAccess(permission);
  return permission.canAskAgain ? 'undetermined' : 'denied';
}

export async function requestAccess() {
  const permission = await requestPermissionsAsync();
  return permission.granted ? grantedAccess(permission) : 'denied';
}

/** Mobiles first, and each number once although every account may hold its own copy. */
function tidyPhones(phones) {
  const usable = phones.filter(({ number }) => number?.trim());
  const mobilesFirst = [...usable.filter(isMobile), ...usable.filter((it) => !isMobile(it))];
  const kept = [];
  for (const { label, number } of mobilesFirst) {
    if (kept.some((it) => isFullFormOf(it.number, number))) continue;
    const shorterCopy = kept.find((it) => isFullFormOf(number, it.number));
    if (shorterCopy) shorterCopy.number = number;
    else kept.push({ label, number });
  }
  return kept;
}

function toContact({ id, name, phones, photoUri, dates }) {
  const numbers = tidyPhones(phones ?? []);
  return {
    id,
    name: name?.trim() || numbers[0]?.number,
    phones: numbers,
    photoUri: photoUri ?? null,
    dates: dates
      .map(({ label, text }) => ({ type: label?.toLowerCase(), text }))
      .filter(({ type, text }) => text && CONTACT_DATE_TYPES.includes(type)),
  };
}

/** Leaves out entries with neither a name nor a number, which nobody could recognise. */
export const toContacts = (entries) => entries.map(toContact).filter(({ name }) => name);
