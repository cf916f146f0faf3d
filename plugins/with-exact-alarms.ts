import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these permissions, Android can deliver the block-end notification up to an hour late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherElements = (manifest['uses-permission'] ?? []).filter(
      (element) => !element.$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [...otherElements, ...PERMISSIONS.map((attributes) => ({ $: attributes }))];
    return manifestConfig;
  });

export default withExactAlarms;
