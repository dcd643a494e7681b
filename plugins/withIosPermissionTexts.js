// Gives iOS's permission prompts their text, from the app's own language files.
const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig, withInfoPlist, withPlugins, withXcodeProject } = require('expo/config-plugins');

const LOCALES_FOLDER = 'src/i18n/locales';
const FALLBACK_LANGUAGE = 'en';

function listLanguages(projectRoot) {
  const files = fs.readdirSync(path.join(projectRoot, LOCALES_FOLDER));
  return files.filter((name) => name.endsWith('.json')).map((name) => path.basename(name, '.json'));
}

function readTexts(projectRoot, language) {
  const file = `${LOCALES_FOLDER}/${language}.json`;
  const { permissionTexts } = JSON.parse(fs.readFileSync(path.join(projectRoot, file), 'utf8'));
  if (!permissionTexts?.alarms || !permissionTexts?.contacts) {
    throw new Error(`${file} needs permissionTexts.alarms and permissionTexts.contacts`);
  }
  return {
    NSAlarmKitUsageDescription: permissionTexts.alarms,
    NSContactsUsageDescription: permissionTexts.contacts,
  };
}

// Expo puts each text between quotes as it is, so a quote inside would break the build.
const escapeTexts = (texts) =>
  Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, text.replace(/["\\]/g, '\\$&')]),
  );

const withFallbackTexts = (config) =>
  withInfoPlist(config, (mod) => {
    Object.assign(mod.modResults, readTexts(mod.modRequest.projectRoot, FALLBACK_LANGUAGE));
    return mod;
  });

// Setting `locales` in the app config would also write empty resource files for Android.
const withTranslatedTexts = (config) =>
  withXcodeProject(config, async (mod) => {
    const { projectRoot } = mod.modRequest;
    const locales = {};
    for (const language of listLanguages(projectRoot)) {
      locales[language] = escapeTexts(readTexts(projectRoot, language));
    }
    mod.modResults = await IOSConfig.Locales.setLocalesAsync(
      { locales },
      { projectRoot, project: mod.modResults },
    );
    return mod;
  });

module.exports = function withIosPermissionTexts(config) {
  return withPlugins(config, [withFallbackTexts, withTranslatedTexts]);
};
