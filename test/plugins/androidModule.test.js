// Checks on the Android module's source that need no Android compiler.
import fs from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import english from '../../src/i18n/locales/en.json';
import palette from '../../src/theme/palette.json';

const MAIN = path.resolve(__dirname, '../../modules/alert-engine/android/src/main');

const files = fs
  .readdirSync(MAIN, { recursive: true })
  .filter((file) => /\.(kt|xml)$/.test(file))
  .map((file) => ({
    ...path.parse(file),
    folder: path.basename(path.dirname(file)),
    text: fs.readFileSync(path.join(MAIN, file), 'utf8'),
  }));
const kotlin = files.filter(({ ext }) => ext === '.kt');
const xml = files.filter(({ ext }) => ext === '.xml');

const named = (base) => files.filter((file) => file.base === base);
const parse = (base) => XML.parseXMLAsync(named(base)[0].text);
const shortName = ({ $ }) => $['android:name'].split('.').at(-1);

/** Every match in the files, with its groups joined by "/". */
const find = (sources, pattern) =>
  sources.flatMap(({ text }) => [...text.matchAll(pattern)].map((hit) => hit.slice(1).join('/')));

function expectAllDeclared(used, declared) {
  expect(used).not.toEqual([]);
  expect(used.filter((name) => !declared.includes(name))).toEqual([]);
}

const TOP_LEVEL = /^(?:\w+ )*(?:class|object|interface|fun|val|typealias) (?:\w+\.)?(\w+)/gm;
const declarations = kotlin.flatMap((file) => {
  const [packageName] = find([file], /^package (.+)/gm);
  return find([file], TOP_LEVEL).map((name) => `${packageName}.${name}`);
});

const resources = [
  ...xml.map(({ folder, name }) => `${folder}/${name}`),
  ...find(xml, /@\+(id)\/(\w+)/g),
  ...find(xml, /<(style|attr) name="([\w.]+)"/g),
];

async function readComponents() {
  const [application] = (await parse('AndroidManifest.xml')).manifest.application;
  return Object.values(application).flat();
}

test.each(xml.map(({ base }) => base))('%s is well-formed', async (base) => {
  await expect(parse(base)).resolves.toBeTruthy();
});

test('every class that the manifest names exists', async () => {
  const classes = (await readComponents()).map(({ $ }) => $['android:name']);
  expectAllDeclared(classes, declarations);
});

test("every import of the module's own code exists", () => {
  const imports = find(kotlin, /^import (app\.chimeday\..+)/gm);
  expectAllDeclared(imports, [...declarations, 'app.chimeday.alerts.R']);
});

test('every resource that Kotlin names exists', () => {
  const fields = resources.map((name) => name.replaceAll('.', '_'));
  expectAllDeclared(find(kotlin, /\bR\.(\w+)\.(\w+)/g), fields);
});

test('every resource that XML names exists', () => {
  expectAllDeclared(find(xml, /[@?](\w+)\/([\w.]+)/g), resources);
});

test('the core imports nothing but Java, Kotlin and Gson', () => {
  const core = kotlin.filter(({ folder }) => folder === 'core');
  expectAllDeclared(find(core, /^import (com\.google\.gson|\w+)/gm), [
    'java',
    'kotlin',
    'com.google.gson',
  ]);
});

test('all that delivers an alert runs before the first unlock, in the alarm process', async () => {
  const isReady = ({ $ }) =>
    $['android:directBootAware'] === 'true' && $['android:process'] === ':alarm';
  const others = (await readComponents()).filter((component) => !isReady(component));
  expect(others.map(shortName)).toEqual(['TapActivity']);
});

test('only the alarm screen shows over the lock screen', async () => {
  const overLock = (await readComponents()).filter(({ $ }) => $['android:showWhenLocked']);
  expect(overLock.map(shortName)).toEqual(['AlarmActivity']);
});

test('every notification is built by Channel, whose group keeps it audible on Android 16', () => {
  const builders = kotlin.filter(({ text }) => /Notification(Compat)?\.Builder\(/.test(text));
  expect(builders).toMatchObject([
    { base: 'Channel.kt', text: expect.stringContaining('.setGroup(') },
  ]);
});

test.each([
  'LOCKED_BOOT_COMPLETED',
  'BOOT_COMPLETED',
  'TIME_SET',
  'TIMEZONE_CHANGED',
  'MY_PACKAGE_REPLACED',
  'SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
  'APP_BLOCK_STATE_CHANGED',
])('%s wakes the engine', async (broadcast) => {
  const receiver = (await readComponents()).find((it) => shortName(it) === 'WakeReceiver');
  expect(receiver['intent-filter'][0].action.map(shortName)).toContain(broadcast);
});

test.each([
  ['light', 'AlertTheme.Light'],
  ['dark', 'AlertTheme.Dark'],
])("the %s alarm screen has the palette's colours", async (scheme, styleName) => {
  const { attr, style } = (await parse('alert_themes.xml')).resources;
  const { item } = style.find(({ $ }) => $.name === styleName);
  const roleOf = (name) => name.replace(/^alert(.)/, (_, first) => first.toLowerCase());
  expect(item.map(({ $, _: colour }) => [$.name, colour])).toEqual(
    attr.map(({ $ }) => [$.name, palette[scheme][roleOf($.name)]]),
  );
});

test('no colour is written outside the themes', () => {
  const coloured = files.filter(({ text }) => /#[0-9a-f]{6}/i.test(text));
  expect(coloured.map(({ base }) => base)).toEqual(['alert_themes.xml']);
});

test('every label that Kotlin reads is in the language files', () => {
  const [, labelsClass] = named('Presentation.kt')[0].text.split('data class Labels');
  expectAllDeclared(find([{ text: labelsClass }], /val (\w+)/g), Object.keys(english.scheduler));
});
