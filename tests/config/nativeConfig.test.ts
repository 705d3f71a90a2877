import { execFileSync } from 'node:child_process';

import createAppConfig from '~/app.config';

function introspectConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--json', '--type', 'introspect'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
    stdio: 'pipe',
  });
  return JSON.parse(output.toString());
}

const { ios, android } = introspectConfig()._internal.modResults;

afterEach(() => jest.restoreAllMocks());

describe('iOS', () => {
  it('has a usage description for exactly the capabilities in use', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSFaceIDUsageDescription',
      'NSHealthShareUsageDescription',
      // Added by expo-dev-client, for development builds.
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  it('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual([]);
  });

  it('has no HealthKit background delivery', () => {
    expect(Object.keys(ios.entitlements).filter((key) => key.includes('healthkit'))).toEqual([
      'com.apple.developer.healthkit',
    ]);
  });

  it('allows unencrypted connections only on the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;

  it('declares exactly the permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'health.READ_EXERCISE',
      'health.READ_MINDFULNESS',
      'health.READ_SLEEP',
      'health.READ_STEPS',
    ]);
  });

  it('is excluded from cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('is excluded from device-to-device transfer', () => {
    expect(manifest.application[0].$['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
  });

  it.each([
    ['AsyncStorage_db_size_in_MB', '256'],
    ['android.minSdkVersion', '26'],
  ])('sets the Gradle property %s to %s', (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value });
  });
});

it('names a missing variable in a production build', () => {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production' });

  expect(() => createAppConfig({ config: {} })).toThrow('FIREBASE_API_KEY must be set');
});
