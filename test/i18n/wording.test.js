import { readdirSync, readFileSync } from 'node:fs';
import { FILE_ERROR_CODES } from '../../src/domain/files/FileError';
import { SKIP_CAUSES } from '../../src/domain/files/skipCauses';
import { CHECKS } from '../../src/domain/health';
import en from '../../src/i18n/locales/en.json';

// Hermes has no Intl.PluralRules, so the app has to bring its own.
delete Intl.PluralRules;
const { wordingFor } = require('../../src/i18n/wording');

test('Polish plurals are right without the engine’s own rules', () => {
  const { t } = wordingFor({ language: 'pl', tag: 'pl-PL' });

  expect([1, 2, 5, 22].map((count) => t('years.elapsed', { count }))).toEqual([
    '1 rok',
    '2 lata',
    '5 lat',
    '22 lata',
  ]);
});

test('a title is never read as a placeholder or a nested key', () => {
  const { t } = wordingFor({ language: 'en', tag: 'en-GB' });
  const title = '{{count}} $t(appName) $& <b>';

  expect(t('alert.missedTitle', { title })).toBe(`Missed reminder: ${title}`);
});

test('every key that the code names exists', () => {
  const { i18n } = wordingFor({ language: 'en', tag: 'en-GB' });
  const keys = readdirSync('src', { recursive: true })
    .filter((path) => /\.jsx?$/.test(path))
    .flatMap((path) => [...readFileSync(`src/${path}`, 'utf8').matchAll(/\bt\('([\w.]+)'/g)])
    .map(([, key]) => key);

  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test.each([
  ['fileError', FILE_ERROR_CODES],
  ['skipCause', SKIP_CAUSES],
  ['check', CHECKS],
])('every %s has its text', (section, codes) => {
  expect(Object.keys(en[section]).sort()).toEqual([...codes].sort());
});
