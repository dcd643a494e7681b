// Why one entry of a file is left out. Each cause is a key under "skipCause" in the locale files.

export const SKIP_CAUSES = [
  'noTitle',
  'noDate',
  'badDate',
  'needsYear',
  'twoYears',
  'textTooLong',
  'repeatRule',
  'badReminders',
  'brokenRow',
  'brokenEntry',
  'partOfSeries',
  'notAnEvent',
];
