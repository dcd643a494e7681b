// Turns an alert into the content, buttons and trigger that expo-notifications takes.
import { textOf } from '../../domain/alerts/missed';
import { toneFileOf } from './requests';

// A calendar trigger whose time passes on the way to iOS never fires.
const CALENDAR_LEAD = 5000;

const BUTTON_SETS = [['whatsapp', 'call', 'sms'], ['call', 'sms'], ['whatsapp']];

const categoryIdOf = (buttons) => buttons.join('_');

export const categoriesFor = (labels) =>
  BUTTON_SETS.map((buttons) => ({
    id: categoryIdOf(buttons),
    actions: buttons.map((button) => ({
      identifier: button,
      buttonTitle: labels[button],
      // Only an app on screen may open another one.
      options: { opensAppToForeground: true },
    })),
  }));

/** `at` is absent from a notice that is posted at once. */
export function noticeContent({ alert, missed, at }) {
  const { contact, eventId } = alert;
  const buttons = [
    ...(contact?.whatsapp ? ['whatsapp'] : []),
    ...(contact?.phone ? ['call', 'sms'] : []),
  ];
  return {
    ...textOf({ alert, missed }),
    sound: true,
    // iOS stores the data as a property list, which has no null.
    data: { ...(eventId && { eventId }), ...(at && { armedFor: at }) },
    ...(buttons.length > 0 && { categoryIdentifier: categoryIdOf(buttons) }),
  };
}

export function contentFor(request, presentation) {
  if (request.alert.mode !== 'alarm') return noticeContent(request);
  return {
    ...textOf(request),
    sound: toneFileOf(presentation),
    interruptionLevel: 'timeSensitive',
    data: { mode: 'alarm' },
  };
}

export const standsForAlarm = (notification) => notification.request.content.data?.mode === 'alarm';

export function triggerFor({ at, followsZone }, now) {
  if (!followsZone || at - now < CALENDAR_LEAD) {
    return { type: 'timeInterval', seconds: Math.max(1, Math.ceil((at - now) / 1000)) };
  }
  // Read from the instant, so that a skipped 02:30 is asked for as 03:30. No zone means local time.
  const date = new Date(at);
  return {
    type: 'calendar',
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: 0,
  };
}
