// The scheduler's memory between launches, kept under one key so that each write is all or nothing.
import { EMPTY_JOURNAL, EMPTY_MIRROR } from '../../domain/alerts/mirror';

const KEY = 'alertScheduler';

// `armed` has an entry, by alert id, for each request that iOS accepted and that is not settled:
//   via                'notification' or 'alarmKit'
//   at, details        its instant and content, to tell whether it must be armed again
//   followsZone        a notification that keeps its local time after travel
//   lostAuthorisation  the app has seen notifications switched off since
//   alarmId            AlarmKit's id for it
//   snoozedFrom        the id of the alarm whose Snooze button scheduled it
//   quietSince         when a due alarm was first found neither ringing nor answered
const EMPTY_STATE = { mirror: EMPTY_MIRROR, journal: EMPTY_JOURNAL, armed: {} };

function parse(text) {
  try {
    return { ...EMPTY_STATE, ...JSON.parse(text) };
  } catch (error) {
    console.error('The saved alerts are damaged, so sync will hand them over again', error);
    return EMPTY_STATE;
  }
}

export function createSavedState(storage) {
  let state = null;
  let savedText = null;

  async function read() {
    if (state === null) {
      savedText = await storage.getItemAsync(KEY);
      state = savedText === null ? EMPTY_STATE : parse(savedText);
    }
    return state;
  }

  async function update(changes) {
    const next = { ...(await read()), ...changes };
    const text = JSON.stringify(next);
    if (text !== savedText) await storage.setItemAsync(KEY, text);
    state = next;
    savedText = text;
  }

  return { read, update };
}
