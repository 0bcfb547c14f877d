const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts = productionConfig.resolver.assetExts;
config.transformer.babelTransformerPath = productionConfig.transformer.babelTransformerPath;
config.cacheVersion = productionConfig.cacheVersion;

module.exports = config;
