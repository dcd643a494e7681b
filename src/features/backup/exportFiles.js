// The files that the owner can take out of the app.
import { readOwnerData } from '../../database/backups';
import { writeBackup } from '../../domain/files/backup';
import { writeCalendar } from '../../domain/files/writeCalendar';
import { writeCsv } from '../../domain/files/writeCsv';
import { dayOf, wallTimeAt } from '../../domain/wallTime';

const FORMATS = {
  backup: { extension: 'json', mimeType: 'application/json', write: writeBackup },
  events: { extension: 'csv', mimeType: 'text/csv', write: ({ events }) => writeCsv(events) },
  calendar: {
    extension: 'ics',
    mimeType: 'text/calendar',
    write: ({ events }, now) => writeCalendar(events, now),
  },
};

export const makeFile =
  (kind) =>
  async (_dispatch, _getState, { database, clock }) => {
    const { extension, mimeType, write } = FORMATS[kind];
    const now = clock.now();
    const text = write(await database.transaction(readOwnerData), now);
    return { name: `chimeday-${kind}-${dayOf(wallTimeAt(now))}.${extension}`, mimeType, text };
  };
