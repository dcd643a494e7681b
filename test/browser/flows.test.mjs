// A few whole journeys in Chromium, on the preview: real layout, gestures and expo-sqlite.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launchChromium } from './chromium.mjs';
import { BUNDLING_TIMEOUT, startPreview } from './preview.mjs';

let preview;
let browser;

before(async () => {
  browser = await launchChromium();
  preview = await startPreview();
});

after(async () => {
  await browser?.close();
  preview?.stop();
});

async function openDesk(context) {
  const page = await browser.newPage({
    viewport: { width: 1000, height: 920 },
    locale: 'en-GB',
    hasTouch: true,
  });
  context.after(() => page.close());
  await page.goto(`${preview.url}/?now=2027-05-14T08:00`, { timeout: BUNDLING_TIMEOUT });

  const app = page.frameLocator('iframe');
  const desk = {
    page,
    app,
    tap: (name, role = 'button') => app.getByRole(role, { name }).last().tap(),
    control: (name) => page.getByRole('button', { name, exact: true }).click(),
    sees: (text) => app.getByText(text).last().waitFor(),
  };
  for (const answer of ['Continue', 'Allow notifications', 'Open settings']) await desk.tap(answer);
  await desk.sees('Bring in your birthdays');
  await desk.tap('Not now');
  await desk.sees('No events yet');
  return desk;
}

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const input = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  const fingerAfter = (distance) => [{ x: x + width - 20 - distance, y: y + height / 2 }];

  await touch('touchStart', fingerAfter(0));
  for (let distance = 20; distance <= 260; distance += 20)
    await touch('touchMove', fingerAfter(distance));
  await touch('touchEnd', []);
}

test('a new birthday rings, and rings again after a snooze', async (context) => {
  const { app, tap, control, sees } = await openDesk(context);
  await tap('Add event');
  await app.getByLabel('Title').fill("Mum's birthday");
  await app.getByLabel('Year (optional)').fill('1960');
  await tap(/^On the day, 09:00/);
  await tap('Alarm', 'radio');
  await tap('Done');
  await tap('Save');

  await control('Jump to next alert');
  await tap('Snooze 10 min');
  await control('+10 min');

  await sees('Dismiss');
  assert.equal(await app.getByRole('heading').textContent(), "Mum's birthday");
});

test('a reminder missed while the phone is off comes in Polish, in the dark theme', async (context) => {
  const { page, app, tap, control, sees } = await openDesk(context);
  await control('Load sample events');
  await tap('Settings', 'tab');
  await tap('Theme');
  await tap('Dark', 'radio');
  await tap('Language');
  await tap('Polski', 'radio');
  await page.waitForFunction(
    () => window.frames[0].phone.services.alertScheduler.presentation().locale === 'pl-GB',
  );

  for (const step of ['Power off', '+1 hour', '+1 hour', 'Power on']) await control(step);
  assert.match(await page.locator('.notice').textContent(), /przypomnienie: Ana Silva.*14 maj/);
  await control('Open app');

  await sees(/^1 \S+ przypomnienie$/);
  const ground = await app
    .getByRole('tablist')
    .evaluate((bar) => getComputedStyle(bar).backgroundColor);
  assert.equal(ground, 'rgb(0, 0, 0)');
});

test('a swipe deletes an event, and undo brings it back', async (context) => {
  const { page, app, tap, control, sees } = await openDesk(context);
  await control('Load sample events');
  const row = app.getByRole('button', { name: /^Tax return/ });

  await swipeLeft(page, row);
  await sees('Deleted “Tax return”');
  assert.equal(await row.count(), 0);
  await tap('Undo');

  await row.waitFor();
});

test('a swipe turns the calendar to the next month', async (context) => {
  const { page, app, tap, sees } = await openDesk(context);
  await tap('Calendar', 'tab');

  await swipeLeft(page, app.getByRole('button', { name: 'Sunday 16 May' }));

  await sees('June 2027');
});

test('events are still there after a reload', async (context) => {
  const { page, control, sees } = await openDesk(context);
  await control('Load sample events');
  await sees('Tax return');

  await page.reload();

  await sees('Tax return');
});
