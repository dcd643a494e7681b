// Photographs every screen and sheet of the preview into screenshots/<variant>/.
// A variant is language-theme-width. Name some to take only those: npm run screenshots -- pl-dark-360
import { readFileSync, rmSync } from 'node:fs';
import { createInstance } from 'i18next';
import { launchChromium } from '../../test/browser/chromium.mjs';
import { BUNDLING_TIMEOUT, startPreview } from '../../test/browser/preview.mjs';
import { TOUR } from './tour.mjs';

const USUAL_VARIANTS = [
  'en-dark-412',
  'en-light-412',
  'de-light-320',
  'ru-dark-320',
  'hi-light-320',
  'ja-dark-320',
];
const REGIONS = { en: 'GB', hi: 'IN', ja: 'JP', pt: 'BR', zh: 'CN' };
const SETTLE_MS = 500;

async function capture(browser, url, variant) {
  const [language, colorScheme, width] = variant.split('-');
  const translation = JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
  });
  const page = await browser.newPage({
    viewport: { width: Number(width), height: Math.round(width * 2.1) },
    deviceScaleFactor: 2,
    locale: `${language}-${REGIONS[language] ?? language.toUpperCase()}`,
    colorScheme,
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  page.on('pageerror', (error) => console.error(error));
  await page.goto(`${url}/?phone&now=2027-01-07T08:00`, { timeout: BUNDLING_TIMEOUT });

  rmSync(`screenshots/${variant}`, { recursive: true, force: true });
  let count = 0;
  async function shoot(name) {
    count += 1;
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: `screenshots/${variant}/${String(count).padStart(2, '0')}-${name}.png`,
    });
  }
  const tap = (name, role = 'button') => page.getByRole(role, { name }).last().tap();

  for (const part of TOUR) await part({ page, t, tap, shoot });
  await page.close();
  console.log(`${variant}: ${count} screenshots`);
}

const named = process.argv.slice(2);
const preview = await startPreview();
const browser = await launchChromium();
try {
  for (const variant of named.length > 0 ? named : USUAL_VARIANTS) {
    await capture(browser, preview.url, variant);
  }
} finally {
  await browser.close();
  preview.stop();
}
