// The editor's values. Year, recurrence and reminders are null until the owner sets them, and
// until then follow the rest of the form.
import { dayParts, toDay } from '../../../domain/days';
import { DEFAULT_TIME, isCelebration, NO_CONTACT } from '../../../domain/eventSchema';
import { titleFor } from '../../../domain/contacts/people';
import { startDay } from '../../../domain/occurrences';
import { onTheDay } from '../../../domain/reminders';
import { wholeNumberIn } from '../../../domain/text';
import { dayOf, toWallTime } from '../../../domain/wallTime';

export function newDraft(startsOn) {
  const { month, day } = dayParts(startsOn);
  return {
    title: '',
    type: 'birthday',
    day: String(day),
    month,
    year: null,
    time: DEFAULT_TIME,
    recurrence: null,
    notes: '',
    reminders: null,
    ...NO_CONTACT,
  };
}

const dateFields = ({ year, month, day }) => ({
  day: String(day),
  month,
  year: String(year ?? ''),
});

export const draftOf = (event) => ({ ...event, ...dateFields(event) });

/** The year in which the day next comes round. */
function comingYear({ month, day }, from) {
  const { year } = dayParts(from);
  return toDay(year, month, wholeNumberIn(day)) < from ? year + 1 : year;
}

/** A deadline is reminded of at its own time, if the usual time is too late or already gone. */
function firstReminder(event, { defaultTime, now }) {
  const isGone = dayOf(now) === startDay(event) && toWallTime(dayOf(now), defaultTime) <= now;
  const moves = !isCelebration(event.type) && (isGone || defaultTime > event.time);
  return onTheDay(moves ? event.time : defaultTime);
}

const recurrenceOf = (draft) => draft.recurrence ?? (isCelebration(draft.type) ? 'yearly' : 'none');

export const yearTextOf = (draft, { startsOn }) =>
  draft.year ?? (recurrenceOf(draft) === 'yearly' ? '' : String(comingYear(draft, startsOn)));

/** The event that the form describes, valid or not. `context` is `{ startsOn, defaultTime, now }`. */
export function eventOf(draft, context) {
  const yearText = yearTextOf(draft, context).trim();
  const event = {
    ...draft,
    day: wholeNumberIn(draft.day),
    year: yearText === '' ? null : wholeNumberIn(yearText),
    recurrence: recurrenceOf(draft),
  };
  return { ...event, reminders: draft.reminders ?? [firstReminder(event, context)] };
}

/** What picking a contact changes: the link, and a title or date that the owner has not given. */
export function changesForContact(draft, { contact, dates }, hasDate) {
  const date = hasDate ? undefined : dates.find(({ type }) => type === draft.type);
  return {
    ...contact,
    ...(draft.title.trim() === '' && { title: titleFor(contact.contactName) }),
    ...(date && dateFields(date)),
  };
}
