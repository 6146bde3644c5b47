import { execFileSync } from 'node:child_process';

import { createSampleValues } from '../../dev/sampleHistory';

/** Returns the native files' contents after every config plugin has run. */
function resolveNativeConfig(appVariant) {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    APP_VARIANT: appVariant,
  };
  return JSON.parse(execFileSync(process.execPath, cliArguments, { env }))._internal.modResults;
}

function listRequestedPermissions({ android }) {
  return android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
}

describe('the release', () => {
  const config = resolveNativeConfig('');
  const [application] = config.android.manifest.manifest.application;

  test('asks for no Android permission', () => {
    expect(listRequestedPermissions(config)).toEqual([]);
  });

  test('asks for no iOS permission', () => {
    expect(
      Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ).toEqual([]);
  });

  test('has no cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(config.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('has no update service', () => {
    expect(config.ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('has room on Android for twice the size of 50,000 attempts', () => {
    const sizeProperty = config.android.gradleProperties.find(
      ({ key }) => key === 'AsyncStorage_db_size_in_MB',
    );
    const byteCount = Object.values(createSampleValues(50_000, Date.now())).join('').length;
    expect(Number(sizeProperty.value) * 1024 * 1024).toBeGreaterThan(2 * byteCount);
  });
});

test('a development build can reach Metro', () => {
  expect(listRequestedPermissions(resolveNativeConfig('development'))).toContain(
    'android.permission.INTERNET',
  );
});
