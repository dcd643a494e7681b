import { readEventsFile } from '../../../src/domain/files/readEventsFile';
import { MAX_EVENTS } from '../../../src/domain/limits';
import { bytesOf, fixture, read, refusalOf } from './support';

const FAMILY = fixture('files/family.csv');

const withDelimiter = (delimiter) => FAMILY.replace(/,(?! )/g, delimiter);
const eventsIn = (...lines) => read(lines.join('\n')).events;

test('a list of names and dates gives yearly birthdays with their numbers and notes', () => {
  const birthday = {
    type: 'birthday',
    recurrence: 'yearly',
    time: '09:00',
    hasOwnReminders: false,
  };
  expect(read(FAMILY).events).toMatchObject([
    { ...birthday, title: 'Inês Araújo', year: 1971, contactPhone: '+447700900321' },
    { ...birthday, title: 'Jürgen Weiß', month: 11, day: 2, contactPhone: null },
    { ...birthday, contactName: 'Priya Nair', month: 2, day: 29, notes: 'books, not flowers' },
  ]);
});

test("Birday's events are yearly, and have a year only where it matters", () => {
  expect(read(fixture('files/birday.csv')).events).toMatchObject([
    { title: 'Inês Araújo', type: 'birthday', year: 1971 },
    { title: 'Marek', type: 'name_day', year: null },
    { title: 'Rosa Araújo', type: 'other', year: 2011, recurrence: 'yearly' },
  ]);
});

test('an address book gives each date of a person, and lists those who have none', () => {
  const person = { title: 'Tomás Luis Vega', contactPhone: '+34 600 000 001' };
  expect(read(fixture('files/address-book.csv'))).toMatchObject({
    events: [
      { ...person, type: 'birthday', year: null },
      { ...person, type: 'anniversary', year: 2015 },
    ],
    skipped: [{ line: 4, label: 'Mei Tanaka', cause: 'noDate' }],
  });
});

test.each([
  ['semicolons', withDelimiter(';')],
  ['tabs', withDelimiter('\t')],
  ['spaces around the commas', withDelimiter(' , ')],
  ['a byte-order mark', `\uFEFF${FAMILY}`],
  ['CRLF line ends', FAMILY.replaceAll('\n', '\r\n')],
  ['CR line ends', FAMILY.replaceAll('\n', '\r')],
  ['mixed line ends', FAMILY.replace('\n', '\r\n')],
  ['headings in capitals', FAMILY.replace('Name,Birthday', 'NAME,BIRTHDAY')],
  ['a hint in a heading', FAMILY.replace('Birthday', 'Birthday (yyyy-mm-dd)')],
  ['no-break spaces', FAMILY.replaceAll(' ', '\u00A0')],
  ['empty rows', FAMILY.replaceAll('\n', '\n\n,,,\n')],
  ['a title above the headings', `Birthdays, 2027\n\n${withDelimiter(';')}`],
  ['dates in words', FAMILY.replace('1994-11-02', '2 November 1994')],
])('a file with %s gives the same result as a clean one', (_, text) => {
  expect(read(text)).toEqual(read(FAMILY));
});

test('UTF-16 gives the same result as UTF-8', () => {
  expect(readEventsFile(bytesOf(`\uFEFF${FAMILY}`, 'utf16le'), 'a.txt')).toEqual(read(FAMILY));
});

test.each([
  'Name;Geburtsdatum',
  'Nombre;Cumpleaños',
  'Nom;Anniversaire',
  'नाम;जन्मदिन',
  'Nome;Data di nascita',
  '氏名;生年月日',
  'Imię i nazwisko;Data urodzenia',
  'Nome;Aniversário',
  'Имя;День рождения',
  '姓名;生日',
  'Name;Date',
])('the headings "%s" mean a name and a birthday', (headings) => {
  expect(eventsIn(headings, 'Mei;23.08.1971')).toMatchObject([{ title: 'Mei', type: 'birthday' }]);
});

test.each([
  ['Name,Vorname', 'Tanaka,Mei'],
  ['Name,Surname', 'Mei,Tanaka'],
  ['Name,Given Name,Family Name', 'Mei Tanaka,Mei,Tanaka'],
  ['Title,First Name,Last Name', 'Dr,Mei,Tanaka'],
])('the columns "%s" give the whole name once', (headings, cells) => {
  expect(eventsIn(`${headings},Birthday`, `${cells},1971-08-23`)[0].title).toBe('Mei Tanaka');
});

test('day, month and year can have a column each', () => {
  expect(eventsIn('Name,Month,Day,Year', 'Mei,3,4,1990', 'Tom,May,6,')).toMatchObject([
    { year: 1990, month: 3, day: 4 },
    { year: null, month: 5, day: 6 },
  ]);
});

test('a deadline happens once, at its own time', () => {
  expect(eventsIn('Title,Due date', 'Tax return,2027-07-31 17:00')).toMatchObject([
    { type: 'obligation', recurrence: 'none', time: '17:00' },
  ]);
});

test('a phone number that a spreadsheet rounded is left out', () => {
  const [event] = eventsIn('Name,Birthday,Phone', 'Mei,1971-08-23,4.47701E+11');
  expect(event.contactPhone).toBeNull();
});

describe('dates that read two ways', () => {
  const text = 'Name,Birthday\nMei,03/04/1990\n';

  test.each([
    ['no other date', ''],
    ['dates in both orders', 'Tom,23/08/1971\nEva,08/23/1971'],
  ])('raise a question in a file with %s', (_, rows) => {
    expect(refusalOf(() => read(text + rows))).toEqual({
      code: 'ambiguousDates',
      example: '03/04/1990',
    });
  });

  test('follow the answer', () => {
    expect(read(text, { dateOrder: 'monthFirst' }).events).toMatchObject([{ month: 3, day: 4 }]);
  });

  test('follow another date that reads only one way', () => {
    expect(read(`${text}Tom,23/08/1971`).events[0]).toMatchObject({ month: 4, day: 3 });
  });
});

test.each([
  [',1990-03-04', 'noTitle'],
  ['Tom,0/0/00', 'noDate'],
  ['Tom,1990-02-30', 'badDate'],
  ['Tom,23.08.71', 'needsYear'],
  ['Tom,23 August,,monthly', 'needsYear'],
  ['Tom,1990-03-04,1991', 'twoYears'],
  [`${'T'.repeat(101)},1990-03-04`, 'textTooLong'],
  ['Tom,1990-03-04,,every 2 week', 'repeatRule'],
  ['Tom,1990-03-04,,,soon', 'badReminders'],
  ['Tom,1990-03-04,,,53 weeks before at 09:00 (alarm)', 'badReminders'],
  ['Tom,1990-03-04,,,,extra', 'brokenRow'],
  ['"Tom,1990-03-04', 'brokenRow'],
])('the row %j is skipped as %s and stops no other', (row, cause) => {
  const text = `Name,Date,Year,Repeat,Reminders\nMei,1971-08-23\n${row}\nEva,1994-11-02\n`;
  expect(read(text)).toMatchObject({
    events: [{ title: 'Mei' }, { title: 'Eva' }],
    skipped: [{ line: 3, cause }],
  });
});

test.each([
  ['a Windows code page', bytesOf(FAMILY, 'latin1'), 'a.csv', { code: 'notUnicode', line: 2 }],
  ['unmarked UTF-16', bytesOf(FAMILY, 'utf16le'), 'a.csv', { code: 'notUnicode', line: 1 }],
  ['a workbook', bytesOf('PK'), 'a.XLSX', { code: 'unknownFormat' }],
  ['a list with no headings', bytesOf('Mei,1971-08-23'), 'a.csv', { code: 'noColumns' }],
  ['a list with no rows', bytesOf('Name,Birthday\n'), 'a.csv', { code: 'emptyFile' }],
])('%s is refused with its cause', (_, bytes, fileName, refusal) => {
  expect(refusalOf(() => readEventsFile(bytes, fileName))).toEqual(refusal);
});

test('a file is read up to the event limit and refused past it', () => {
  const full = `Name,Birthday\n${'Mei,1971-08-23\n'.repeat(MAX_EVENTS)}`;
  expect(read(full).events).toHaveLength(MAX_EVENTS);
  expect(refusalOf(() => read(`${full}Tom,1990-03-04`))).toEqual({
    code: 'tooManyEvents',
    limit: MAX_EVENTS,
  });
});
