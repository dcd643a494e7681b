// What the alert engine needs from the generated Android project. Its components and permissions
// are in the module's own manifest.
const fs = require('node:fs/promises');
const path = require('node:path');
const {
  withAndroidManifest,
  withDangerousMod,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins');

const GUARD = 'if (app.chimeday.alerts.AlarmProcess.isCurrent()) return';
const GUARDED_AFTER = ['super.onCreate()', 'super.onConfigurationChanged(newConfig)'];
const GREETING_LINKS = [
  // A query without the host would miss an intent filter that names one.
  { 'android:scheme': 'whatsapp', 'android:host': 'send' },
  { 'android:scheme': 'tel' },
  { 'android:scheme': 'sms' },
];

function addGuard(source, call) {
  if (!source.includes(call)) {
    throw new Error(`Cannot guard the alarm process: MainApplication has no ${call}`);
  }
  const guarded = `${call}\n    ${GUARD}`;
  return source.includes(guarded) ? source : source.replace(call, guarded);
}

// React Native and Expo may open ordinary storage, which crashes before the first unlock.
const withAlarmProcessGuard = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = GUARDED_AFTER.reduce(addGuard, mod.modResults.contents);
    return mod;
  });

// As assets, the tones open by name and the resource shrinker leaves them alone.
const withTones = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const target = path.join(platformProjectRoot, 'app/src/main/assets/tones');
      await fs.cp(path.join(projectRoot, 'assets/tones'), target, { recursive: true });
      return mod;
    },
  ]);

const viewIntent = (link) => ({
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: link }],
});

// From Android 11 an app sees only the other apps that it names here.
const withGreetingQueries = (config) =>
  withAndroidManifest(config, (mod) => {
    const [queries] = mod.modResults.manifest.queries;
    const listed = queries.intent.map(({ data }) => data?.[0].$['android:scheme']);
    const missing = GREETING_LINKS.filter((link) => !listed.includes(link['android:scheme']));
    queries.intent.push(...missing.map(viewIntent));
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withAlarmProcessGuard, withTones, withGreetingQueries]);
