const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The map's tile archive, and the text recognizer's engine and language data.
config.resolver.assetExts.push('pmtiles', 'wasm', 'gz');

module.exports = config;
