// Generates the Android project from a copy of the app's config, and reads what Gradle would get.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';

const ROOT = path.resolve(__dirname, '../..');
const MANIFEST = 'src/main/AndroidManifest.xml';
const GUARD = 'if (app.chimeday.alerts.AlarmProcess.isCurrent()) return';

let copy;
let expoModules;
let libraryFolders;
let appManifest;
let releaseManifests;

const run = (cwd, script, ...args) =>
  execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

const prebuild = (...flags) =>
  run(copy, 'expo/bin/cli', 'prebuild', '--platform', 'android', '--no-install', ...flags);
const autolink = (command) =>
  JSON.parse(run(ROOT, 'expo/bin/autolinking', command, '--platform', 'android', '--json'));

const inApp = (file) => path.join(copy, 'android/app', file);
const read = (file) => fs.readFileSync(file, 'utf8');
const readXml = (file) => XML.parseXMLAsync(read(file));
const readManifest = async (file) => (await readXml(file)).manifest;
const mainApplication = () => read(inApp('src/main/java/app/chimeday/MainApplication.kt'));
const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
const inLibraries = (file) =>
  libraryFolders.map((folder) => path.join(folder, file)).filter(fs.existsSync);

beforeAll(async () => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'chimeday-android-'));
  for (const name of ['app.json', 'package.json']) {
    fs.copyFileSync(path.join(ROOT, name), path.join(copy, name));
  }
  for (const name of ['assets', 'modules', 'node_modules', 'plugins', 'src']) {
    fs.symlinkSync(path.join(ROOT, name), path.join(copy, name), 'junction');
  }
  prebuild();

  expoModules = autolink('resolve').modules.flatMap(({ projects }) => projects);
  const others = Object.values(autolink('react-native-config').dependencies);
  const libraries = [...expoModules, ...others.map(({ platforms }) => platforms.android)];
  libraryFolders = libraries.map(({ sourceDir }) => sourceDir);

  const files = [inApp(MANIFEST), inApp('src/release/AndroidManifest.xml')];
  releaseManifests = await Promise.all([...files, ...inLibraries(MANIFEST)].map(readManifest));
  [appManifest] = releaseManifests;
});

afterAll(() => fs.rmSync(copy, { recursive: true }));

test('autolinking finds the alert engine', () => {
  const classes = expoModules.flatMap(({ modules }) => modules).map(({ classifier }) => classifier);
  expect(classes).toContain('app.chimeday.alerts.AlertEngineModule');
});

test('no linked library brings in Firebase', () => {
  const buildFiles = inLibraries('build.gradle');
  expect(buildFiles.length).toBeGreaterThan(10);
  expect(buildFiles.filter((file) => /firebase/i.test(read(file)))).toEqual([]);
});

test('a release and its linked libraries ask for these permissions and no others', () => {
  const entries = releaseManifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const removed = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const asked = new Set(entries.map(nameOf).filter((name) => !removed.includes(name)));
  expect([...asked].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('a debug build keeps the network, to reach Metro', () => {
  const internet = { $: { 'android:name': 'android.permission.INTERNET' } };
  expect(appManifest['uses-permission']).toContainEqual(internet);
});

test('only the launcher activity is exported', () => {
  const components = releaseManifests
    .flatMap((manifest) => manifest.application ?? [])
    .flatMap((app) => [app.activity, app.service, app.receiver, app.provider].flat());
  const exported = components.filter((component) => component?.$['android:exported'] === 'true');
  expect(exported.map(nameOf)).toEqual(['.MainActivity']);
});

test('the main activity never shows over the lock screen', () => {
  expect(read(inApp(MANIFEST))).not.toMatch(/showWhenLocked|showOnLockScreen|showForAllUsers/);
});

test('OS backup is off', () => {
  expect(appManifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s leaves out both storages', async (route) => {
  const rules = await readXml(inApp('src/main/res/xml/data_extraction_rules.xml'));
  const domains = rules['data-extraction-rules'][route][0].exclude.map(({ $ }) => $.domain);
  const ordinary = ['root', 'file', 'database', 'sharedpref'];
  const deviceProtected = ordinary.map((domain) => `device_${domain}`);
  expect(domains).toEqual(expect.arrayContaining([...ordinary, ...deviceProtected]));
});

test('every callback of MainApplication returns early in the alarm process', () => {
  const callbacks = [...mainApplication().matchAll(/override fun (\w+).*\n.*\n\s*(.*)/g)];
  const afterSuper = Object.fromEntries(callbacks.map(([, name, line]) => [name, line]));
  expect(afterSuper).toEqual({ onCreate: GUARD, onConfigurationChanged: GUARD });
});

test('the three tones are bundled', () => {
  const bundled = fs.readdirSync(inApp('src/main/assets/tones'));
  expect(bundled).toEqual(['beacon.wav', 'marimba.wav', 'morning_bells.wav']);
});

test('the app may look for WhatsApp, the dialer and messages', () => {
  const schemes = appManifest.queries[0].intent.map(({ data }) => data[0].$['android:scheme']);
  expect(schemes).toEqual(expect.arrayContaining(['whatsapp', 'tel', 'sms']));
});

test('generating over an existing project adds nothing twice', async () => {
  const before = mainApplication();
  prebuild('--no-clean');
  expect(mainApplication()).toBe(before);
  expect((await readManifest(inApp(MANIFEST))).queries).toEqual(appManifest.queries);
});
