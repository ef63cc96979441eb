const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;
