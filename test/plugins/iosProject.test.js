// Generates the iOS project from a copy of the app's config, so that the plugins which Expo applies
// by itself run too.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const LOCALES = path.join(ROOT, 'src/i18n/locales');
const LANGUAGES = fs.readdirSync(LOCALES).map((file) => path.basename(file, '.json'));
const TONES = ['morning_bells.wav', 'marimba.wav', 'beacon.wav'];

let copy;
let infoPlist;
let entitlements;

const textsOf = (language) => require(path.join(LOCALES, `${language}.json`)).permissionTexts;
const generated = (file) => fs.readFileSync(path.join(copy, 'ios', file), 'utf8');
const stringsOf = (language) =>
  generated(`Chimeday/Supporting/${language}.lproj/InfoPlist.strings`);

const expo = (...args) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

beforeAll(() => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'chimeday-ios-'));
  for (const name of ['app.json', 'package.json', 'plugins', 'src/i18n/locales']) {
    fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  }
  for (const name of ['assets', 'modules', 'node_modules']) {
    fs.symlinkSync(path.join(ROOT, name), path.join(copy, name), 'junction');
  }
  const withQuotes = { permissionTexts: { alarms: 'Say "yes"', contacts: 'Please' } };
  fs.writeFileSync(path.join(copy, 'src/i18n/locales/xx.json'), JSON.stringify(withQuotes));

  const config = JSON.parse(expo('config', '--type', 'introspect', '--json'));
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  expo('prebuild', '--platform', 'ios', '--no-install');
});

afterAll(() => fs.rmSync(copy, { recursive: true }));

test('the only entitlement is for time-sensitive notifications, so there is no push', () => {
  expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  expect(generated('Chimeday/Chimeday.entitlements')).not.toContain('aps-environment');
});

test('the only permission texts are for alarms and contacts, so there is no microphone', () => {
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(texts)).toEqual({
    NSAlarmKitUsageDescription: textsOf('en').alarms,
    NSContactsUsageDescription: textsOf('en').contacts,
  });
});

test.each(LANGUAGES)('the permission texts are translated into %s', (language) => {
  const { alarms, contacts } = textsOf(language);
  expect(stringsOf(language).split('\n')).toEqual([
    `NSAlarmKitUsageDescription = ${JSON.stringify(alarms)};`,
    `NSContactsUsageDescription = ${JSON.stringify(contacts)};`,
  ]);
});

test('a quote in a permission text is escaped', () => {
  expect(stringsOf('xx')).toContain('"Say \\"yes\\"";');
});

test.each(TONES)('%s is bundled', (tone) => {
  expect(generated(`Chimeday/${tone}`)).toMatch(/^RIFF/);
  expect(generated('Chimeday.xcodeproj/project.pbxproj')).toContain(`${tone} in Resources`);
});

test("the alarm's buttons are compiled into the app itself", () => {
  expect(generated('Chimeday/AlarmIntents.swift')).toContain('StopAlarmIntent: LiveActivityIntent');
  expect(generated('Chimeday.xcodeproj/project.pbxproj')).toContain(
    'AlarmIntents.swift in Sources',
  );
});

test("the app hands the alarm's buttons to the pod at launch", () => {
  expect(generated('Chimeday/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]+registerAlarmIntents\(\)/,
  );
});

test('the app uses scenes, which Xcode 27 requires', () => {
  expect(generated('Chimeday/Info.plist')).toContain('EXExpoAppSceneDelegate');
  expect(generated('Chimeday/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('the app may ask whether WhatsApp, calls and texts can be opened', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp', 'tel', 'sms']);
});

test('the refill task may run in the background', () => {
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
});
