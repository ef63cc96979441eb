const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

/**
 * Gesture Handler's root view reads a global that its native module sets on import. With inline
 * requires nothing has imported that module yet, and an Android release build crashes.
 */
function listEagerModulePaths() {
  const packageDirectory = path.dirname(
    require.resolve('react-native-gesture-handler/package.json'),
  );
  const sourceDirectory = path.join(packageDirectory, 'src');
  return readdirSync(sourceDirectory, { recursive: true }).map((name) =>
    path.join(sourceDirectory, name),
  );
}

/** The Metro settings shared by the release entry and the dev entry. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const blockList = Object.fromEntries(listEagerModulePaths().map((filePath) => [filePath, true]));
  // Inline requires evaluate each module on first use, which keeps unopened screens out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
  });
  return config;
}

module.exports = { createMetroConfig };
