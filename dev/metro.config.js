const { createMetroConfig } = require('../create-metro-config');

const config = createMetroConfig(__dirname);
// The browser build of expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');
config.watchFolders = [require('node:path').resolve(__dirname, '..')];

module.exports = config;
