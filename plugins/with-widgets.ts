import fs from 'node:fs/promises';
import path from 'node:path';

import { withFinalizedMod, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

const APP_GROUP = 'group.app.tane.study';
const ASSETS_DIRECTORY = './assets/widgets';

/** The App Store requires this declaration for an App Group's user defaults; the extension has its own copy. */
const APP_GROUP_ACCESS = {
  NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
  NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
};

/** Android's shortest period. It bounds how long a widget shows the previous day after midnight. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const FONTS = ['700Bold', '800ExtraBold', '900Black'].map(
  (weight) => `./node_modules/@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`,
);

/** The names are those of `WIDGET_NAMES`; `resourceName` selects the picker's strings and preview. */
const ANDROID_WIDGETS = [
  { name: 'SmallProgress', resourceName: 'small', minWidth: '110dp', targetCellWidth: 2 },
  { name: 'MediumProgress', resourceName: 'medium', minWidth: '250dp', targetCellWidth: 4 },
  { name: 'QuestionCounter', resourceName: 'counter', minWidth: '110dp', targetCellWidth: 2 },
].map(({ resourceName, ...widget }) => ({
  ...widget,
  label: `@string/widget_${resourceName}_label`,
  description: `@string/widget_${resourceName}_summary`,
  previewImage: `${ASSETS_DIRECTORY}/preview-${resourceName}.png`,
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: UPDATE_PERIOD_MS,
}));

/**
 * Copies the picker's strings in both languages and the counter's receiver. It runs last, because the receiver
 * replaces the empty class that the library's plugin generates.
 */
const withAndroidSources: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main');
      await fs.cp(path.join(projectRoot, 'targets/android-widget'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);

/** Adds the iOS widget extension (targets/widget), its App Group, Live Activities and the Android widgets. */
const withWidgets: ConfigPlugin = (config) => {
  const ios = {
    ...config.ios,
    entitlements: { ...config.ios?.entitlements, 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: { ...config.ios?.infoPlist, NSSupportsLiveActivities: true },
    privacyManifests: { NSPrivacyAccessedAPITypes: [APP_GROUP_ACCESS] },
  };
  return withPlugins({ ...config, ios }, [
    '@bacons/apple-targets',
    ['react-native-android-widget', { fonts: FONTS, widgets: ANDROID_WIDGETS }],
    withAndroidSources,
  ]);
};

export default withWidgets;
