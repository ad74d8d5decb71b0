import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

const APP = path.join(__dirname, '../..');
const MODULES = path.join(APP, '../node_modules');
const project = mkdtempSync(path.join(tmpdir(), 'native-'));
const read = (file) => readFileSync(path.join(project, file), 'utf8');

// Expo's own generator on its own template, which needs no native SDK.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(path.join(APP, name), path.join(project, name), { recursive: true });
  symlinkSync(MODULES, path.join(project, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [
      path.join(MODULES, 'expo/bin/cli'),
      'prebuild',
      '--no-install',
      '--platform',
      Platform.OS,
      '--template',
      path.join(MODULES, 'expo/template.tgz'),
    ],
    {
      cwd: project,
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    }
  );
});
afterAll(() => rmSync(project, { recursive: true }));

if (Platform.OS === 'ios')
  test('the iOS app starts in a scene, and keeps its documents out of backups', () => {
    expect(read('ios/RouteOptimizer/Info.plist')).toContain(
      'EXExpoAppSceneDelegate'
    );
    const delegate = read('ios/RouteOptimizer/AppDelegate.swift');
    expect(delegate).not.toContain('UIWindow(frame:');
    expect(delegate).toContain('isExcludedFromBackup = true');
  });
else
  test('only a debug build is signed with the debug key', () => {
    const gradle = read('android/app/build.gradle');
    expect(gradle.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.debug',
      'signingConfigs.release',
    ]);
    expect(gradle).toContain(
      "storeFile file(findProperty('RELEASE_STORE_FILE'))"
    );
  });
