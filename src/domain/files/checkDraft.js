// The last step for every entry read from a file: the app's own rules for an event.
import { DEFAULT_TIME, eventSchema, NO_CONTACT } from '../eventSchema';

const CAUSE_BY_MESSAGE = {
  titleMissing: 'noTitle',
  titleLength: 'textTooLong',
  notesLength: 'textTooLong',
  yearMissing: 'needsYear',
};

const causeOf = ({ path, message }) =>
  path[0] === 'reminders' ? 'badReminders' : (CAUSE_BY_MESSAGE[message] ?? 'badDate');

/** `{ event }` or `{ cause }`. `time` and `reminders` are null where the file gives none. */
export function checkDraft({ time, reminders, ...fields }) {
  const result = eventSchema.safeParse({
    ...NO_CONTACT,
    ...fields,
    time: time ?? DEFAULT_TIME,
    reminders: reminders ?? [],
  });
  if (!result.success) return { cause: causeOf(result.error.issues[0]) };
  return { event: { ...result.data, hasOwnReminders: reminders !== null } };
}
