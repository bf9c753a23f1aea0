import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { colors } from '../../src/ui/theme';

import { resolveLibraryDirectories } from './autolinking';
import { PROJECT_DIRECTORY, runExpoCommand } from './runExpoCommand';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Attributes = Record<string, string | undefined>;

const PREBUILD_INPUTS = ['app.json', 'assets', 'package.json', 'plugins'];
const RELEASE_SOURCE_SETS = ['main', 'release'];

const EXPECTED_PERMISSIONS = [
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CHANGE_WIFI_MULTICAST_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

// A copy of the project, so that a developer's own android directory stays untouched.
const workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tv-gamepad-prebuild-'));
let appManifest: Manifest;
let libraryManifests: Manifest[];

before(async () => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, input), path.join(workDirectory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(workDirectory, 'node_modules'));
  runExpoCommand('cli', ['prebuild', '--platform', 'android', '--no-install'], workDirectory);

  const { readAndroidManifestAsync } = AndroidConfig.Manifest;
  appManifest = await readAndroidManifestAsync(getGeneratedPath('app/src/main/AndroidManifest.xml'));
  const libraryManifestPaths = resolveLibraryDirectories().flatMap(findReleaseManifestPaths);
  libraryManifests = await Promise.all(libraryManifestPaths.map(readAndroidManifestAsync));
});

after(() => fs.rmSync(workDirectory, { recursive: true }));

function getGeneratedPath(filePath: string): string {
  return path.join(workDirectory, 'android', filePath);
}

function readGeneratedFile(filePath: string): string {
  return fs.readFileSync(getGeneratedPath(filePath), 'utf8');
}

function findReleaseManifestPaths(libraryDirectory: string): string[] {
  return RELEASE_SOURCE_SETS.map((sourceSet) =>
    path.join(libraryDirectory, 'src', sourceSet, 'AndroidManifest.xml'),
  ).filter((manifestPath) => fs.existsSync(manifestPath));
}

function getPermissions({ manifest }: Manifest): Attributes[] {
  const elements = [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
  return elements.map((element) => element.$);
}

/** The declarations that remain after Gradle's manifest merger has applied the app's removals. */
function getMergedPermissions(): Attributes[] {
  const blockedNames = getPermissions(appManifest)
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  return [appManifest, ...libraryManifests]
    .flatMap(getPermissions)
    .filter((permission) => !blockedNames.includes(permission['android:name']));
}

function getPermissionAttributeValues(name: string, attribute: string): (string | undefined)[] {
  return getMergedPermissions()
    .filter((permission) => permission['android:name'] === `android.permission.${name}`)
    .map((permission) => permission[attribute]);
}

function getApplicationAttributes(): Attributes {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).$;
}

test('the app and its libraries request exactly the documented permissions', () => {
  const names = new Set(getMergedPermissions().map((permission) => permission['android:name']));

  assert.deepEqual([...names].sort(), EXPECTED_PERMISSIONS);
});

test('the legacy Bluetooth permissions end at API level 30', () => {
  assert.deepEqual(getPermissionAttributeValues('BLUETOOTH', 'android:maxSdkVersion'), ['30']);
  assert.deepEqual(getPermissionAttributeValues('BLUETOOTH_ADMIN', 'android:maxSdkVersion'), ['30']);
});

test('the scan permission disclaims location', () => {
  const flags = getPermissionAttributeValues('BLUETOOTH_SCAN', 'android:usesPermissionFlags');

  assert.deepEqual(flags, ['neverForLocation']);
});

test('the only service is a private foreground service for a connected device', () => {
  const services = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => manifest.application ?? [])
    .flatMap((application) => application.service ?? []);

  assert.deepEqual(
    services.map((service) => ({ ...service.$ })),
    [
      {
        'android:name': 'com.tvgamepad.hiddevice.ConnectionService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'connectedDevice',
      },
    ],
  );
});

test('the activity accepts no deep link', () => {
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(appManifest), []);
});

test('backup is off', () => {
  assert.equal(getApplicationAttributes()['android:allowBackup'], 'false');
});

test("device transfer excludes the files directory, which holds MMKV's data", () => {
  const rulesResource = getApplicationAttributes()['android:dataExtractionRules'];
  const rules = readGeneratedFile(`app/src/main/res/${rulesResource?.replace('@', '')}.xml`);

  assert.match(rules, /<device-transfer>.*<exclude domain="file" path="\." \/>.*<\/device-transfer>/s);
});

test('the app is categorized as a game', () => {
  assert.equal(getApplicationAttributes()['android:appCategory'], 'game');
});

test('a right-to-left language does not mirror the app', () => {
  assert.equal(getApplicationAttributes()['android:supportsRtl'], 'false');
});

test('the minimum API level is 28, which introduced BluetoothHidDevice', () => {
  assert.match(readGeneratedFile('gradle.properties'), /^android\.minSdkVersion=28$/m);
});

test('the target API level is 36, the last at which network discovery needs no runtime permission', () => {
  assert.match(readGeneratedFile('gradle.properties'), /^android\.targetSdkVersion=36$/m);
});

test("the splash screen and the window have the theme's background colour", () => {
  const colorResources = readGeneratedFile('app/src/main/res/values/colors.xml');

  assert.match(colorResources, new RegExp(`"splashscreen_background">${colors.background}<`));
  assert.match(colorResources, new RegExp(`"activityBackground">${colors.background}<`));
});

test('the splash screen has light system bar icons under a light system theme', async () => {
  const styles = await AndroidConfig.Resources.readResourcesXMLAsync({
    path: getGeneratedPath('app/src/main/res/values/styles.xml'),
  });
  const items = AndroidConfig.Styles.getStylesGroupAsObject(styles, { name: 'Theme.App.SplashScreen' });

  assert.equal(items?.['android:windowLightStatusBar'], 'false');
  assert.equal(items?.['android:windowLightNavigationBar'], 'false');
});

test('night mode is on before the first activity starts', () => {
  const source = readGeneratedFile('app/src/main/java/com/tvgamepad/app/MainApplication.kt');

  assert.match(source, /super\.onCreate\(\)[^}]*setDefaultNightMode\([\w.]+MODE_NIGHT_YES\)/);
});

test('the launcher icon has a monochrome layer', () => {
  assert.match(readGeneratedFile('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
});
