// Keeps the owner's data on the phone: no network in a release, no OS backup, no spare permission.
const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const { withBlockedPermissions, withPermissions } = AndroidConfig.Permissions;

// Expo's template, its default plugins or a linked library would add each of these.
const UNWANTED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// The release manifest and the backup rules.
const withSourceFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      await fs.cp(path.join(__dirname, 'android/privacy'), target, { recursive: true });
      return mod;
    },
  ]);

function withoutBackup(config) {
  config.android = { ...config.android, allowBackup: false };
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
}

module.exports = (config) =>
  withPlugins(config, [
    [withPermissions, ['android.permission.READ_CONTACTS']],
    [withBlockedPermissions, UNWANTED_PERMISSIONS],
    withSourceFiles,
    withoutBackup,
  ]);
