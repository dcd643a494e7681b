// What delivery needs in the iOS project. docs/ios.md lists it.
const fs = require('node:fs');
const path = require('node:path');
const {
  CodeGenerator,
  IOSConfig,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

const TONES_FOLDER = 'assets/tones';
const INTENTS_FILE = path.join(__dirname, '../modules/alert-engine/ios/app/AlarmIntents.swift');
const GREETING_SCHEMES = ['whatsapp', 'tel', 'sms'];

// The `sounds` option of expo-notifications would copy them into the Android project too.
const withTones = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot, projectName } = mod.modRequest;
    const folder = path.join(projectRoot, TONES_FOLDER);
    for (const tone of fs.readdirSync(folder).filter((name) => name.endsWith('.wav'))) {
      const filepath = `${projectName}/${tone}`;
      fs.copyFileSync(path.join(folder, tone), path.join(platformProjectRoot, filepath));
      if (mod.modResults.hasFile(filepath)) continue;
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: projectName,
        isBuildFile: true,
        project: mod.modResults,
      });
    }
    return mod;
  });

const withAlarmIntents = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: path.basename(INTENTS_FILE),
    contents: fs.readFileSync(INTENTS_FILE, 'utf8'),
    overwrite: true,
  });

const withIntentsRegisteredAtLaunch = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    registerAlarmIntents()',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'alarm-intents',
      comment: '//',
    }).contents;
    return mod;
  });

const withLocalNotificationsOnly = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    // Expo applies the plugin of expo-notifications unasked, and it adds the push entitlement.
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withGreetingSchemes = (config) =>
  withInfoPlist(config, (mod) => {
    const listed = mod.modResults.LSApplicationQueriesSchemes ?? [];
    mod.modResults.LSApplicationQueriesSchemes = [...new Set([...listed, ...GREETING_SCHEMES])];
    return mod;
  });

module.exports = function withIosAlerts(config) {
  return withPlugins(config, [
    withTones,
    withAlarmIntents,
    withIntentsRegisteredAtLaunch,
    withLocalNotificationsOnly,
    withGreetingSchemes,
    'expo-background-task',
    // Without scenes, a build made with Xcode 27 stops at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ]);
};
