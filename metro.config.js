const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo writes these values into the transformed code, so a change of any must miss Metro's cache.
const settings = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .map((setting) => setting.join('='))
  .sort();

module.exports = { ...config, cacheVersion: [config.cacheVersion, ...settings].join('\n') };
