import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { WIDGET_NAMES } from '@/services/widgets/widget-host';

import { getPrebuildPath, readAndroidManifest, readPrebuildFile, readPrebuildPlist } from '../support/native-build';

const ANDROID_RESOURCES = 'android/app/src/main/res';

/** Runs the command that CocoaPods and Gradle use to find Expo modules. */
function resolveLiveTimerModule(platform: string) {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(
    execFileSync(process.execPath, command, { cwd: getPrebuildPath('.'), encoding: 'utf8' }),
  );
  return modules.find(({ packageName }: { packageName: string }) => packageName === 'live-timer');
}

test('the Xcode project embeds the widget extension', () => {
  const project = readPrebuildFile('ios/Tane.xcodeproj/project.pbxproj');

  expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.tane\.study\.widgets"?;/);
  expect(project).toContain('TaneWidgets.appex in Embed Foundation Extensions');
});

test.each(['ios/Tane/Tane.entitlements', 'ios/.targets/TaneWidgets/generated.entitlements'])(
  '%s has the App Group',
  (filePath) => {
    expect(readPrebuildPlist(filePath)['com.apple.security.application-groups']).toEqual(['group.app.tane.study']);
  },
);

test.each(['ios/Tane/PrivacyInfo.xcprivacy', 'targets/widget/PrivacyInfo.xcprivacy'])(
  "%s declares the use of the App Group's user defaults",
  (filePath) => {
    expect(readPrebuildPlist(filePath).NSPrivacyAccessedAPITypes).toMatchObject([
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
      },
    ]);
  },
);

test('the iOS app supports Live Activities', () => {
  expect(readPrebuildPlist('ios/Tane/Info.plist').NSSupportsLiveActivities).toBe(true);
});

test.each([
  ...['idle', 'focus', 'break', 'success'].map(
    (pose) => `targets/widget/Assets.xcassets/mascot-${pose}.imageset/3x.png`,
  ),
  ...['700Bold', '800ExtraBold', '900Black'].map((weight) => `android/app/src/main/assets/fonts/Nunito_${weight}.ttf`),
  ...WIDGET_NAMES.map((name) => `${ANDROID_RESOURCES}/drawable/${name.toLowerCase()}_preview.png`),
])('includes %s', (filePath) => {
  expect(existsSync(getPrebuildPath(filePath))).toBe(true);
});

test('Android has a receiver for each widget', async () => {
  const receivers = (await readAndroidManifest()).application?.[0]?.receiver ?? [];

  const receiverNames = receivers.map((receiver) => receiver.$['android:name']);

  expect(receiverNames).toEqual(expect.arrayContaining(WIDGET_NAMES.map((name) => `.widget.${name}`)));
});

test("the counter's receiver replaces the class that the library generates", () => {
  expect(readPrebuildFile('android/app/src/main/java/app/tane/study/widget/QuestionCounter.java')).toContain('"tapId"');
});

test.each(WIDGET_NAMES)('%s is resizable and updates every 30 minutes', (name) => {
  const provider = readPrebuildFile(`${ANDROID_RESOURCES}/xml/widgetprovider_${name.toLowerCase()}.xml`);

  expect(provider).toContain('android:resizeMode="horizontal|vertical"');
  expect(provider).toContain('android:updatePeriodMillis="1800000"');
});

test.each(['values', 'values-tr'])('%s defines every string that the widget picker refers to', (directory) => {
  const referringFiles = ['android/app/src/main/AndroidManifest.xml', `${ANDROID_RESOURCES}/values/strings.xml`];
  const referencedNames = referringFiles
    .map(readPrebuildFile)
    .join()
    .match(/(?<=@string\/)widget_\w+/g);

  const definedNames = readPrebuildFile(`${ANDROID_RESOURCES}/${directory}/widget_strings.xml`).match(/widget_\w+/g);

  expect(new Set(definedNames)).toEqual(new Set(referencedNames));
});

test.each([
  ['apple', '"LiveTimerModule"'],
  ['android', '"app.tane.livetimer.LiveTimerModule"'],
])('autolinking for %s finds %s', (platform, className) => {
  expect(JSON.stringify(resolveLiveTimerModule(platform))).toContain(className);
});
