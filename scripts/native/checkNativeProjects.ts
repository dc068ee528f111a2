import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPECTED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'READ_CALENDAR',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_CALENDAR',
];
// Libraries and the template request these; the manifest merger drops them.
const EXPECTED_REMOVED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSFaceIDUsageDescription',
  // Added by expo-dev-client, whose build phase strips it from release builds.
  'NSLocalNetworkUsageDescription',
];

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '').sort();
}

function checkAndroidProject(readFile: (relativePath: string) => string): void {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    listCaptures(manifest, /android\.permission\.(\w+)"\s*\/>/g),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  assert.deepEqual(
    listCaptures(manifest, /android\.permission\.(\w+)"[^>]*tools:node="remove"/g),
    EXPECTED_REMOVED_ANDROID_PERMISSIONS,
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:fullBackupContent="@xml\/secure_store_backup_rules"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  assert.match(manifest, /expo\.modules\.updates\.ENABLED" android:value="false"/);

  // Cloud backup and device transfer each include only shared preferences, so never the database.
  const extractionRules = readFile(
    'node_modules/expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml',
  );
  assert.deepEqual(listCaptures(extractionRules, /<include domain="(\w+)"/g), ['sharedpref', 'sharedpref']);
  assert.match(readFile('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
}

function checkIosProject(readFile: (relativePath: string) => string): void {
  const infoPlist = readFile('ios/PracticeManager/Info.plist');
  assert.deepEqual(listCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g), EXPECTED_IOS_USAGE_KEYS);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  // Either key would show the database directory in the Files app.
  assert.doesNotMatch(
    infoPlist,
    /(UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace)<\/key>\s*<true\/>/,
  );
  assert.match(readFile('ios/Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);
}

export function checkNativeProjects(prebuildDirectory: string): void {
  const readFile = (relativePath: string): string =>
    readFileSync(path.join(prebuildDirectory, relativePath), 'utf8');
  checkAndroidProject(readFile);
  checkIosProject(readFile);
}
