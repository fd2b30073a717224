import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectRoot = path.join(__dirname, '../..');

function runNode(...args: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, args, { cwd: projectRoot, env, encoding: 'utf8' });
}

const cli = require.resolve('expo/bin/cli');
const config = JSON.parse(runNode(cli, 'config', '--type', 'introspect', '--json'));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

type Element = { $: Record<string, string> };
const byName = (elements: Element[], attribute: string, absent?: string) =>
  Object.fromEntries(elements.map(({ $ }) => [$['android:name'], $[attribute] ?? absent]));

test('Android keeps the records out of cloud backup and never starts Firebase', () => {
  const [application] = manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect(byName(application['meta-data'], 'android:value')).toMatchObject({
    firebase_messaging_auto_init_enabled: 'false',
    firebase_analytics_collection_enabled: 'false',
  });
});

test('Android asks for exact alarms, and not for storage or overlays', () => {
  expect(byName(manifest['uses-permission'], 'tools:node', 'kept')).toEqual({
    'android.permission.INTERNET': 'kept',
    'android.permission.VIBRATE': 'kept',
    'android.permission.SCHEDULE_EXACT_ALARM': 'kept',
    'android.permission.READ_EXTERNAL_STORAGE': 'remove',
    'android.permission.WRITE_EXTERNAL_STORAGE': 'remove',
    'android.permission.SYSTEM_ALERT_WINDOW': 'remove',
  });
});

test('Android release builds lose the network', () => {
  const plugin = './plugins/with-offline-release';
  expect(config.plugins).toContain(plugin);

  // Introspection skips plugins that write files, so this one is run on a folder of its own.
  const folder = mkdtempSync(path.join(tmpdir(), 'treatment-log-'));
  const request = `{ modRequest: { platformProjectRoot: process.argv[1] } }`;
  runNode(
    '-e',
    `require('${plugin}')({}).mods.android.dangerous({ mods: {}, ...${request} })`,
    folder,
  );
  const written = readFileSync(path.join(folder, 'app/src/release/AndroidManifest.xml'), 'utf8');
  rmSync(folder, { recursive: true });
  expect(written).toContain('android:name="android.permission.INTERNET" tools:node="remove"');
});

test("Android's database may grow to 256 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

test('iOS has no push, no arbitrary loads and no iCloud copy of the records', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});
