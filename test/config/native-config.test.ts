import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import appJson from '@/app.json';
import packageJson from '@/package.json';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        colors: AndroidConfig.Resources.ResourceXML;
        colorsNight: AndroidConfig.Resources.ResourceXML;
        strings: AndroidConfig.Resources.ResourceXML;
      };
      ios: {
        infoPlist: InfoPlist;
        entitlements: Record<string, unknown>;
        expoPlist: Record<string, unknown>;
      };
    };
  };
}

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** The result omits the permissions that Gradle merges in from libraries' own manifests. */
function introspectConfig(): IntrospectedConfig {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output) as IntrospectedConfig;
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;

describe('app', () => {
  it('uses the same identifier in both stores', () => {
    expect(config.ios?.bundleIdentifier).toBe('app.kavio.groundwork');
    expect(config.android?.package).toBe('app.kavio.groundwork');
  });

  it('has the version of package.json', () => {
    expect(config.version).toBe(packageJson.version);
  });

  const assetPaths = new Set(JSON.stringify(appJson).match(/assets\/[^"]+/g));

  it.each([...assetPaths])('has the asset %s', (assetPath) => {
    expect(existsSync(path.join(PROJECT_ROOT, assetPath))).toBe(true);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const application = manifest.application?.[0];
  const mainActivity = application?.activity?.[0];

  function getPermissionNames({ isBlocked }: { isBlocked: boolean }): string[] {
    return (manifest['uses-permission'] ?? [])
      .filter((permission) => (permission.$['tools:node'] === 'remove') === isBlocked)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('declares exact alarms and no microphone permission', () => {
    expect(getPermissionNames({ isBlocked: false })).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('blocks the storage and overlay permissions', () => {
    expect(getPermissionNames({ isBlocked: true })).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  it('does not block the permission that restores reminders after a reboot', () => {
    expect(getPermissionNames({ isBlocked: true })).not.toContain('RECEIVE_BOOT_COMPLETED');
  });

  it('declares no background audio service', () => {
    expect(application?.service ?? []).toEqual([]);
  });

  it('uses the singleTop launch mode', () => {
    expect(mainActivity?.$['android:launchMode']).toBe('singleTop');
  });

  it('is locked to portrait', () => {
    expect(mainActivity?.$['android:screenOrientation']).toBe('portrait');
  });

  it('declares its languages to the system', () => {
    expect(application?.$).toHaveProperty('android:localeConfig', '@xml/locales_config');
  });

  it('is included in system backups', () => {
    expect(application?.$['android:allowBackup']).toBe('true');
  });

  it('follows the system appearance', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'automatic',
    });
  });

  it.each([
    ['colors', '#FFFFFF'],
    ['colorsNight', '#0F172A'],
  ] as const)('sets the splash background in %s to %s', (resourceName, color) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: color,
    });
  });

  it('disables over-the-air updates', () => {
    expect(application?.['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  it('has no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  it.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes'])('omits %s', (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  });

  it('declares the seven languages', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['sv', 'da', 'en', 'fi', 'nl', 'nb', 'de']);
  });

  it('includes async-storage in system backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('is locked to portrait', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  it('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('disables over-the-air updates', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});
