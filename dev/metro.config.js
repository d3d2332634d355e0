const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.resolve(__dirname, '..');

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
// SQLite and Skia run as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
