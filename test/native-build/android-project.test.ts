import { existsSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

import packageLock from '../../package-lock.json';
import { readAndroidManifest, readPrebuildFile } from '../support/native-build';

const mainActivity = readPrebuildFile('android/app/src/main/java/app/tane/study/MainActivity.kt');

async function listPermissionAttributes() {
  const manifest = await readAndroidManifest();
  return manifest['uses-permission']?.map((element) => element.$) ?? [];
}

/** Merges the manifests of the app and the npm packages as Gradle does. Those of Maven artifacts are not on disk. */
async function listMergedPermissions() {
  const libraryManifests = await Promise.all(
    Object.keys(packageLock.packages)
      .map((packagePath) => `./${packagePath}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const appPermissions = await listPermissionAttributes();
  const removedNames = appPermissions
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const names = new Set([
    ...appPermissions.map((attributes) => attributes['android:name']),
    ...libraryManifests.flatMap(AndroidConfig.Permissions.getPermissions),
  ]);
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

test('the app and its npm packages request only the permissions that the app uses', async () => {
  expect(await listMergedPermissions()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.USE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

test('limits SCHEDULE_EXACT_ALARM to the versions that lack USE_EXACT_ALARM', async () => {
  expect(await listPermissionAttributes()).toContainEqual({
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
    'android:maxSdkVersion': '32',
  });
});

test.each([
  ['ShortcutBadger', 'com.huawei.android.launcher.permission.WRITE_SETTINGS'],
  ['androidx.biometric', 'android.permission.USE_BIOMETRIC'],
  ['WorkManager', 'android.permission.FOREGROUND_SERVICE'],
])("removes the Maven artifact %s's permission %s", async (_artifactName, permissionName) => {
  expect(await listPermissionAttributes()).toContainEqual({ 'android:name': permissionName, 'tools:node': 'remove' });
});

test('a recreated activity clears its old link before React Native reads it', () => {
  expect(mainActivity).toMatch(/intent\.data = null.*super\.onCreate\(/s);
});

test('a link that arrives before JavaScript listens becomes the initial URL', () => {
  expect(mainActivity).toMatch(/override fun onNewIntent\(.+\) \{\s+setIntent\(intent\)/);
});

test('keeps app data out of backups', async () => {
  const { application } = await readAndroidManifest();

  expect(application?.[0]?.$['android:allowBackup']).toBe('false');
});

test('has a notification icon', () => {
  expect(readPrebuildFile('android/app/src/main/AndroidManifest.xml')).toContain('@drawable/notification_icon');
});

test('has a monochrome launcher icon', () => {
  expect(readPrebuildFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
});

test("raises AsyncStorage's size limit", () => {
  expect(readPrebuildFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
});
