// The finished text that each alert carries, since schedulers know no language.
import { alertIdParts } from '../../../domain/alerts/alertId';
import { isSounding } from '../../../domain/alerts/outcomes';
import { toInternational } from '../../../domain/phoneNumbers';
import { initialsOf } from '../../../domain/text';
import { dayOf, wallTimeAt } from '../../../domain/wallTime';
import { announcement, timelessAnnouncement } from '../../../i18n/phrases';

// No reminder id has a colon, so these never clash with a reminder's alerts.
const COVER_NOTICE = 'cover:';
const TEST_ALERT = 'test:';
const TEST_DELAY = 10_000;

export const isTestAlert = (id) => id.startsWith(TEST_ALERT);

function contactOf(event, { t, locale }, photos) {
  const name = event.contactName ?? event.contactPhone;
  if (name === null) return null;
  const international = event.contactPhone && toInternational(event.contactPhone, locale.region);
  return {
    initials: initialsOf(event.contactName ?? event.title),
    photoUri: event.contactPhotoUri && photos.uriOf(event.contactPhotoUri),
    phone: event.contactPhone,
    whatsapp: international ? international.slice(1) : null,
    callLabel: t('contact.callName', { name }),
  };
}

/** Thousands of alerts share a few phrases, and translating is the slowest part of wording one. */
function remembering(t) {
  const phrases = new Map();
  return (key, values) => {
    const request = key + JSON.stringify(values);
    if (!phrases.has(request)) phrases.set(request, t(key, values));
    return phrases.get(request);
  };
}

/** Returns `alertFor(row, event)`, which words what alerts share only once. */
export function createAlertWriter({ t, format, locale }, photos) {
  const wording = { t: remembering(t), format, locale };
  const sharedByEvent = new Map();

  function sharedBy(event) {
    if (!sharedByEvent.has(event)) {
      sharedByEvent.set(event, {
        missedTitle: wording.t('alert.missedTitle', { title: event.title }),
        contact: contactOf(event, wording, photos),
      });
    }
    return sharedByEvent.get(event);
  }

  return function alertFor(row, event) {
    const { id, reminderId, eventId, fireAt, mode, ringAt, missed, deliveredAt } = row;
    const { occursOn } = alertIdParts(id);
    const { missedTitle, contact } = sharedBy(event);
    const alert = {
      id,
      reminderId,
      eventId,
      fireAt,
      mode,
      title: event.title,
      body: announcement(wording, event, occursOn, dayOf(fireAt)),
      missedTitle,
      missedBody: timelessAnnouncement(wording, event, occursOn),
      contact,
    };
    return isSounding(row.outcome) ? { ...alert, resume: { ringAt, missed, deliveredAt } } : alert;
  };
}

const appAlert = ({ id, fireAt, mode, title, body }) => ({
  id,
  reminderId: id,
  eventId: null,
  fireAt,
  mode,
  title,
  body,
  missedTitle: title,
  missedBody: body,
  contact: null,
});

export const coverNotice = ({ t, locale }, fireAt) =>
  appAlert({
    id: `${COVER_NOTICE}${locale.language}@${fireAt}`,
    fireAt,
    mode: 'notification',
    title: t('alert.coverTitle'),
    body: t('alert.coverBody'),
  });

export const testAlert = ({ t }, mode, now) => ({
  ...appAlert({
    id: `${TEST_ALERT}${mode}@${now}`,
    fireAt: wallTimeAt(now + TEST_DELAY),
    mode,
    title: t(`alert.testTitle.${mode}`),
    body: t('alert.testBody'),
  }),
  resume: { ringAt: now + TEST_DELAY, missed: false, deliveredAt: null },
});

export const presentationOf = ({ t, locale }, settings) => ({
  theme: settings.theme,
  tone: settings.alarmSound,
  locale: locale.tag,
  uses24Hours: locale.uses24Hours,
  labels: t('scheduler', { returnObjects: true }),
});
