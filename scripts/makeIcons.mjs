// Draws the app icons, a bell with a candle flame, into assets/images/.
import { readFileSync } from 'node:fs';
import { launchChromium } from '../test/browser/chromium.mjs';

const SIZE = 1024;
const { dark } = JSON.parse(readFileSync('src/theme/palette.json', 'utf8'));

const mark = ({ bell, flame, chime }) => `
  <path fill="${flame}" d="M50 6c5 6 8 10 8 14a8 8 0 0 1-16 0c0-4 3-8 8-14z"/>
  <path fill="${bell}" d="M50 32c-12.5 0-21 9.5-21 22v9c0 4-2.5 7-6 10.5-2 2.2-.8 5.5 2.5 5.5h49c3.3 0 4.5-3.3 2.5-5.5-3.5-3.5-6-6.5-6-10.5v-9c0-12.5-8.5-22-21-22z"/>
  <path fill="${bell}" d="M41 83h18a9 9 0 0 1-18 0z"/>
  <path fill="none" stroke="${chime}" stroke-width="4.5" stroke-linecap="round"
    d="M26 31a33 33 0 0 0-9 23M74 31a33 33 0 0 1 9 23"/>`;

const inColour = mark({ bell: dark.onPrimaryContainer, flame: dark.tertiary, chime: dark.primary });
const inWhite = mark({ bell: 'white', flame: 'white', chime: 'white' });

// Android may crop an adaptive icon to its middle 61%, so those get a wide margin.
const ICONS = [
  { name: 'icon', drawing: inColour, margin: 16, ground: dark.primaryContainer },
  { name: 'icon-foreground', drawing: inColour, margin: 42 },
  { name: 'icon-monochrome', drawing: inWhite, margin: 42 },
];

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const { name, drawing, margin, ground } of ICONS) {
  const side = 100 + 2 * margin;
  await page.setContent(`<body style="margin: 0; background: ${ground ?? 'none'}">
    <svg display="block" viewBox="${-margin} ${-margin} ${side} ${side}">${drawing}</svg>`);
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !ground });
}
await browser.close();
