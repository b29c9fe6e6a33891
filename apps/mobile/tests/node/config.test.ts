/** The native settings as Expo resolves them, with every plugin applied. */

import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { PALETTES } from '../../src/constants/theme';

interface ManifestElement {
  $: Record<string, string>;
  _?: string;
}

interface NativeSettings {
  android: {
    manifest: { manifest: Record<'uses-permission' | 'application', ManifestElement[]> };
    styles: { resources: { style: (ManifestElement & { item: ManifestElement[] })[] } };
    colors: { resources: { color: ManifestElement[] } };
    gradleProperties: { key?: string; value?: string }[];
  };
  androidNavigationBar: unknown;
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
}

function introspect(variant: string | undefined): NativeSettings {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: variant },
      encoding: 'utf8',
    },
  );
  const { _internal, androidNavigationBar } = JSON.parse(json);
  return { ..._internal.modResults, androidNavigationBar };
}

describe.each([
  { build: 'a release', variant: undefined, network: [] },
  { build: 'a development build', variant: 'development', network: ['INTERNET'] },
])('$build', ({ variant, network }) => {
  let native: NativeSettings;
  beforeAll(() => {
    native = introspect(variant);
  });

  const permissions = (kind: 'asked' | 'blocked') =>
    native.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === (kind === 'blocked'))
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
      .sort();

  test('asks Android only for what it needs', () => {
    expect(permissions('asked')).toEqual([...network, 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  });

  test('keeps libraries from adding the microphone, storage or an unwanted network', () => {
    const blocked = permissions('blocked');
    expect(blocked).toEqual(
      expect.arrayContaining(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
    );
    expect(blocked.includes('INTERNET')).toBe(network.length === 0);
  });

  test('asks iOS for no permission and no push notifications', () => {
    expect(
      Object.keys(native.ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ).toEqual([]);
    expect(native.ios.entitlements).not.toHaveProperty('aps-environment');
  });

  test('plays audio in the background', () => {
    expect(native.ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('stays out of Android backups', () => {
    expect(native.android.manifest.manifest.application[0]?.$['android:allowBackup']).toBe('false');
  });

  test('is not mirrored under a right-to-left language', () => {
    expect(native.android.manifest.manifest.application[0]?.$['android:supportsRtl']).toBe('false');
  });

  const named = <Item extends ManifestElement>(items: Item[] | undefined, name: string) =>
    items?.find(({ $ }) => $.name === name);

  test('has Android draw text as wide as it was measured', () => {
    const { style } = native.android.styles.resources;
    const textStyle = named(named(style, 'AppTheme')?.item, 'android:textViewStyle')?._ ?? '';
    const items = named(style, textStyle.replace('@style/', ''))?.item;
    expect(named(items, 'android:useBoundsForWidth')?._).toBe('false');
  });

  test('launches on a dark ground', () => {
    for (const name of ['splashscreen_background', 'activityBackground']) {
      expect(named(native.android.colors.resources.color, name)?._).toBe(PALETTES.midnight.page);
    }
  });

  test("lets the theme show under Android's buttons", () => {
    expect(native.androidNavigationBar).toEqual({ enforceContrast: false });
  });

  test('has a 64 MB database', () => {
    const sizes = native.android.gradleProperties.filter(
      ({ key }) => key === 'AsyncStorage_db_size_in_MB',
    );
    expect(sizes.map(({ value }) => value)).toEqual(['64']);
  });
});
