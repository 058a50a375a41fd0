const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { publicSettings } = require('./scripts/public-settings');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');
config.cacheVersion += publicSettings();

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
