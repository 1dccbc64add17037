const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
