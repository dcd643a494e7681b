import * as fc from 'fast-check';
import Papa from 'papaparse';
import { writeCsv } from '../../../src/domain/files/writeCsv';
import { onTheDay } from '../../../src/domain/reminders';
import { anEvent, anyEvents, asImported, read, SEEDED } from './support';

test('the export is marked as UTF-8 and has one row for each event', () => {
  const early = { offsetValue: 1, offsetUnit: 'weeks', time: '18:30', mode: 'alarm' };
  expect(writeCsv([anEvent({ reminders: [onTheDay('09:00'), early] })]).split('\r\n')).toEqual([
    '\uFEFFtitle,type,date,year,recurrence,contact,phone,notes,reminders',
    'Inês,birthday,1971-08-23,1971,yearly,,,,0 days before at 09:00 (notification) | 1 week before at 18:30 (alarm)',
    '',
  ]);
});

test.each(['=1+1', '=1\n+1', ' =1', '@home', '-5', '+447700900321', '07700900654', '1/2'])(
  '%j stays text in a spreadsheet',
  (notes) => {
    const [row] = Papa.parse(writeCsv([anEvent({ notes })]), { header: true }).data;
    expect(row.notes).toBe(`'${notes}`);
  },
);

test('importing the export gives the same values in every column', () => {
  const roundTrip = fc.property(anyEvents, (events) => {
    const expected = events.map((event) => ({ ...asImported(event), time: '09:00' }));
    expect(read(writeCsv(events))).toEqual({ events: expected, skipped: [] });
  });
  fc.assert(roundTrip, SEEDED);
});
