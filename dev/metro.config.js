const path = require('node:path');

const config = require('../createMetroConfig')(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
