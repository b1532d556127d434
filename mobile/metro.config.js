const { getDefaultConfig } = require('expo/metro-config');

// Expo runs in the app's folder: this one, or dev/app, which shares this file.
const config = getDefaultConfig(process.cwd());

// The browser's barcode reader ships with the app.
config.resolver.assetExts.push('wasm');

module.exports = config;
