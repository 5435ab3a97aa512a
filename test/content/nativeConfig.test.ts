import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { difference, partition, uniq } from 'es-toolkit';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';

import { JAPANESE_FONTS } from '@/constants/typography';
import { LANGUAGES, resolveLanguage } from '@/services/localization/languages';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const FONT_FILE_NAMES = Object.values(JAPANESE_FONTS).map((fontName) => `${fontName}.ttf`);

/** The app config with the native files that its plugins would write. */
interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
}

function runExpoCommand<Output>(binaryName: 'cli' | 'autolinking', args: string[]): Output {
  const binaryPath = path.join('node_modules/expo/bin', binaryName);
  const stdout = execFileSync(
    process.execPath,
    ['--env-file=expo.env', binaryPath, ...args, '--json'],
    { cwd: REPOSITORY_DIRECTORY, encoding: 'utf8' },
  );
  return JSON.parse(stdout);
}

function listAndroidLibraryDirectories(): string[] {
  const { modules } = runExpoCommand<{ modules: { projects: { sourceDir: string }[] }[] }>(
    'autolinking',
    ['resolve', '--platform', 'android'],
  );
  const { dependencies } = runExpoCommand<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>('autolinking', ['react-native-config', '--platform', 'android']);

  const expoProjects = modules.flatMap(({ projects }) => projects);
  const reactNativeProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...expoProjects, ...reactNativeProjects].map(({ sourceDir }) => sourceDir);
}

/** Reads autolinked libraries only: the manifests of Maven dependencies need a Gradle build. */
function readLibraryManifests(): Promise<AndroidManifest[]> {
  return Promise.all(
    listAndroidLibraryDirectories()
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

/** Returns the sorted permissions that `manifests` request and none marks `tools:node="remove"`. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const [removedEntries, requestedEntries] = partition(
    manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []),
    (entry) => entry.$['tools:node'] === 'remove',
  );
  const requestedNames = requestedEntries.map((entry) => entry.$['android:name']);
  const removedNames = removedEntries.map((entry) => entry.$['android:name']);
  return difference(uniq(requestedNames), removedNames).sort();
}

const config = runExpoCommand<IntrospectedConfig>('cli', ['config', '--type', 'introspect']);

/** For settings that introspection omits, since their plugin writes files directly. */
function getPluginOptions(pluginName: string): Record<string, string[]> {
  return config.plugins?.find((plugin) => plugin[0] === pluginName)?.[1];
}

describe('Android', () => {
  const { manifest } = config._internal.modResults.android;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  test('the app and its libraries request only the expected permissions', async () => {
    expect(mergePermissions([manifest, ...(await readLibraryManifests())])).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  test('the app manifest declares no service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  test('the kotoeki scheme is registered', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(['kotoeki']);
  });

  test('the manifest enables the per-app language setting', () => {
    expect(application.$).toHaveProperty(['android:localeConfig'], '@xml/locales_config');
  });

  test('the font plugin lists every Japanese font', () => {
    expect(getPluginOptions('expo-font').fonts).toEqual(
      FONT_FILE_NAMES.map((fileName) => `./assets/fonts/${fileName}`),
    );
  });
});

describe('iOS', () => {
  const { infoPlist } = config._internal.modResults.ios;

  test('no usage description is declared, including the microphone', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('no background mode is declared', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('the kotoeki scheme is registered', () => {
    const schemes = infoPlist.CFBundleURLTypes?.flatMap((urlType) => urlType.CFBundleURLSchemes);
    expect(schemes).toContain('kotoeki');
  });

  test('each interface language has one localization', () => {
    const languageTags = infoPlist.CFBundleLocalizations as string[];
    expect(languageTags.map((languageTag) => resolveLanguage([languageTag]))).toEqual(LANGUAGES);
  });

  test('every Japanese font is registered', () => {
    expect(infoPlist.UIAppFonts).toEqual(FONT_FILE_NAMES);
  });
});
