import { readAndroidManifest, readPrebuildFile } from '../support/native-build';

async function listPermissionAttributes() {
  const manifest = await readAndroidManifest();
  return manifest['uses-permission']?.map((element) => element.$) ?? [];
}

test('declares only the permissions that the app uses', async () => {
  const permissions = (await listPermissionAttributes()).filter((attributes) => attributes['tools:node'] !== 'remove');

  expect(permissions.map((attributes) => attributes['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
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

test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])("removes a library's %s permission", async (name) => {
  expect(await listPermissionAttributes()).toContainEqual({
    'android:name': `android.permission.${name}`,
    'tools:node': 'remove',
  });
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
