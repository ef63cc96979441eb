const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

/**
 * These packages read globals that their other modules set on import, so they need eager requires.
 * Without them, Gesture Handler crashes an Android release build and Skia draws nothing in a browser.
 */
const EAGER_PACKAGES = ['react-native-gesture-handler', '@shopify/react-native-skia'];

function listPackageFiles(packageName) {
  const directory = path.dirname(require.resolve(`${packageName}/package.json`));
  return readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name));
}

/** The Metro settings shared by the release entry and the dev entry. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const blockList = Object.fromEntries(
    EAGER_PACKAGES.flatMap(listPackageFiles).map((filePath) => [filePath, true]),
  );
  // Inline requires evaluate each module on first use, which keeps unopened screens out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
  });
  return config;
}

module.exports = { createMetroConfig };
