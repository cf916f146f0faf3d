import { readPrebuildFile, readPrebuildPlist } from '../support/native-build';

const infoPlist = readPrebuildPlist('ios/Tane/Info.plist');

test('has the bundle identifier', () => {
  expect(readPrebuildFile('ios/Tane.xcodeproj/project.pbxproj')).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.tane\.study"?;/,
  );
});

test('is entitled to push and time-sensitive notifications', () => {
  expect(readPrebuildPlist('ios/Tane/Tane.entitlements')).toMatchObject({
    'aps-environment': 'development',
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('adopts the scene life cycle that the iOS 27 SDK requires', () => {
  expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  expect(readPrebuildFile('ios/Tane/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('opens tane:// links', () => {
  expect(infoPlist.CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: expect.arrayContaining(['tane']) });
});

test('supports Turkish and English', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(['tr', 'en']);
});

test.each(['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription', 'UIBackgroundModes'])(
  'declares no %s',
  (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  },
);
