import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';

const node = (args, options) =>
  execFileSync(process.execPath, args, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
    ...options,
  });

test('src holds its four folders and nothing else', () =>
  expect(readdirSync('src').sort()).toEqual(['components', 'services', 'styles', 'utils']));

describe('what a phone build gets', () => {
  let config;
  let ios;
  let android;
  beforeAll(() => {
    config = JSON.parse(
      node([require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']),
    );
    ({ ios, android } = config._internal.modResults);
  });

  test('the data is in the system backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    const application = android.manifest.manifest.application[0].$;
    expect(application['android:allowBackup']).toBe('true');
    expect(application).not.toHaveProperty('android:fullBackupContent');
    expect(application).not.toHaveProperty('android:dataExtractionRules');
  });

  test('iOS asks for the camera alone, and says why', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
    expect(ios.infoPlist.NSCameraUsageDescription).toMatch(/barcode/);
    expect(ios.entitlements).toEqual({});
  });

  test('Android strips the microphone, shared storage and overlays, whichever library adds them', () => {
    const named = (isRemoved) =>
      android.manifest.manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
        .map(({ $ }) => $['android:name'].split('.').at(-1));
    expect(named(false).sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
    expect(named(true)).toEqual(
      expect.arrayContaining([
        'RECORD_AUDIO',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  test('Android has room for a full collection, and a notification icon', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '20',
    });
    expect(JSON.stringify(android.manifest)).toContain('@drawable/notification_icon');
  });

  test('iOS has the scene manifest that Xcode 27 needs', () =>
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations'));

  test('Android’s pickers and their buttons have the accent colour', () => {
    const items = android.styles.resources.style.flatMap(({ $, item }) =>
      item.map((entry) => `${$.name} ${entry.$.name}`),
    );
    expect(items).toEqual(
      expect.arrayContaining([
        'AppTheme colorAccent',
        'DatePickerDialogTheme colorAccent',
        'TimePickerTheme android:numbersSelectorColor',
      ]),
    );
  });

  test('every picture that it names exists', () => {
    const pictures = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);
    expect(new Set(pictures).size).toBe(6);
    expect(pictures.filter((file) => !existsSync(file))).toEqual([]);
  });
});
