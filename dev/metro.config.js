// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;
