const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The map's tile archive, and the text recognizer's engine and language data.
config.resolver.assetExts.push('pmtiles', 'wasm', 'gz');
config.transformer.babelTransformerPath = require.resolve('./metro.transformer');
// A transformed DOM component holds its absolute path, so two checkouts must not share a cache.
config.cacheVersion = __dirname;

module.exports = config;
