import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Platform } from 'react-native';

const appRoot = path.join(__dirname, '../..');
let copy: string;

/** Generates this preset's native project, as a build would, in a folder of its own. */
beforeAll(() => {
  copy = mkdtempSync(path.join(tmpdir(), 'treatment-log-'));
  for (const name of ['app.json', 'package.json']) {
    copyFileSync(path.join(appRoot, name), path.join(copy, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins']) {
    symlinkSync(path.join(appRoot, name), path.join(copy, name), 'junction');
  }
  const prebuild = [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '-p', Platform.OS];
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, prebuild, { cwd: copy, env, stdio: 'pipe' });
});
afterAll(() => rmSync(copy, { recursive: true }));

const read = (file: string) => readFileSync(path.join(copy, Platform.OS, file), 'utf8');

/** The attributes of each element of one name. */
const elements = (xml: string, tag: string) =>
  [...xml.matchAll(new RegExp(`<${tag}\\s[^>]*>`, 'g'))].map(([element]) =>
    Object.fromEntries([...element.matchAll(/(\w+)="([^"]*)"/g)].map((match) => match.slice(1))),
  );

const permissionsIn = (xml: string) =>
  Object.fromEntries(
    elements(xml, 'uses-permission').map(({ name, node }) => [
      name.split('.').at(-1),
      node ?? 'kept',
    ]),
  );

if (Platform.OS === 'android') {
  const manifest = () => read('app/src/main/AndroidManifest.xml');

  test('a release asks for exact alarms and vibration, and not for the network or storage', () => {
    const release = read('app/src/release/AndroidManifest.xml');
    expect({ ...permissionsIn(manifest()), ...permissionsIn(release) }).toEqual({
      SCHEDULE_EXACT_ALARM: 'kept',
      VIBRATE: 'kept',
      INTERNET: 'remove',
      READ_EXTERNAL_STORAGE: 'remove',
      WRITE_EXTERNAL_STORAGE: 'remove',
      SYSTEM_ALERT_WINDOW: 'remove',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('the records stay out of %s', (section) => {
    const [{ allowBackup, dataExtractionRules }] = elements(manifest(), 'application');
    expect(allowBackup).toBe('false');
    const [, rules] = read(`app/src/main/res/${dataExtractionRules.slice(1)}.xml`).split(section);
    expect(elements(rules, 'include')).toEqual([]);
    expect(elements(rules, 'exclude')).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        domain,
        path: '.',
      })),
    );
  });

  test('Firebase never starts', () => {
    expect(elements(manifest(), 'meta-data')).toEqual(
      expect.arrayContaining([
        { name: 'firebase_messaging_auto_init_enabled', value: 'false' },
        { name: 'firebase_analytics_collection_enabled', value: 'false' },
      ]),
    );
  });

  test('the database may grow to 256 MB', () => {
    expect(read('gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });
} else {
  const plist = (name: string) => read(`TreatmentLog/${name}`).replace(/\s/g, '');

  test('the app starts through a scene', () => {
    expect(plist('Info.plist')).toMatch(
      /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate/,
    );
    expect(read('TreatmentLog/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('there is no push, no arbitrary load and no iCloud copy of the records', () => {
    expect(plist('TreatmentLog.entitlements')).toContain('<dict/>');
    expect(plist('Info.plist')).not.toContain('UIBackgroundModes');
    expect(plist('Info.plist')).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(plist('Info.plist')).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });
}
