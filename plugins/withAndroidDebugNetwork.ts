import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const METRO_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_LOCAL_NETWORK',
];

async function addMetroPermissions(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => !METRO_PERMISSIONS.includes(permission.$['android:name']),
  );
  // 'replace' overrides the 'remove' marker that `blockedPermissions` puts in the main manifest.
  const metroPermissions = METRO_PERMISSIONS.map((name) => ({
    $: { 'android:name': name, 'tools:node': 'replace' },
  }));
  document.manifest['uses-permission'] = [...otherPermissions, ...metroPermissions];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/** Lets debug builds reach Metro. Gradle never merges these manifests into a release build. */
const withAndroidDebugNetwork: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addMetroPermissions(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);

export default withAndroidDebugNetwork;
