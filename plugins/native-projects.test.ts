import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../pipeline/paths';

const CONFIGURATION_PATHS = ['package.json', 'app.json', 'app.config.ts', 'plugins', 'assets'];

/** Generates the iOS and Android projects from Expo's template, which needs no platform SDK, and reads them. */
function generateNativeProjects(environment = {}) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'native-projects-'));
  for (const name of CONFIGURATION_PATHS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'), 'junction');
  const templatePath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', templatePath],
    {
      cwd: directory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: '', ...environment },
      stdio: 'pipe',
    },
  );

  const readFile = (name: string) => fs.readFileSync(path.join(directory, name), 'utf8');
  const files = {
    androidManifest: readFile('android/app/src/main/AndroidManifest.xml'),
    infoPlist: readFile('ios/Confessions/Info.plist'),
    entitlements: readFile('ios/Confessions/Confessions.entitlements'),
    appDelegate: readFile('ios/Confessions/AppDelegate.swift'),
  };
  fs.rmSync(directory, { recursive: true });
  return files;
}

function findPermissionElement(androidManifest: string, permissionName: string) {
  return new RegExp(`<uses-permission android:name="android.permission.${permissionName}"[^>]*>`).exec(
    androidManifest,
  )?.[0];
}

describe('the release configuration', () => {
  let files: ReturnType<typeof generateNativeProjects>;
  beforeAll(() => {
    files = generateNativeProjects();
  });

  it.each(['INTERNET', 'RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes the Android permission %s, also where a library declares it',
    (permissionName) => {
      expect(findPermissionElement(files.androidManifest, permissionName)).toContain('tools:node="remove"');
    },
  );

  it('turns Android backups off', () => {
    expect(files.androidManifest).toContain('android:allowBackup="false"');
  });

  it('declares the Android media playback service', () => {
    expect(files.androidManifest).toMatch(/<service [^>]*android:foregroundServiceType="mediaPlayback"/);
  });

  it('has audio as its only iOS background mode', () => {
    expect(files.infoPlist).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/);
  });

  it('asks for no iOS permission that needs a usage description, such as the microphone', () => {
    expect(files.infoPlist).not.toContain('UsageDescription');
  });

  it('has no push entitlement', () => {
    expect(files.entitlements).not.toContain('aps-environment');
  });

  it('excludes the databases from iOS backups before React Native starts', () => {
    expect(files.appDelegate).toMatch(/"SQLite".*isExcludedFromBackup = true.*startReactNative/s);
  });

  it('registers the deep link scheme on both platforms', () => {
    expect(files.androidManifest).toContain('android:scheme="confessions"');
    expect(files.infoPlist).toContain('<string>confessions</string>');
  });
});

it('keeps the INTERNET permission in the debug variant', () => {
  const { androidManifest } = generateNativeProjects({ APP_VARIANT: 'debug' });

  expect(findPermissionElement(androidManifest, 'INTERNET')).toBe(
    '<uses-permission android:name="android.permission.INTERNET"/>',
  );
});
