const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo writes these values into the transformed code, so a change of any must miss Metro's cache.
const settings = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .map((setting) => setting.join('='))
  .sort();

const literally = (text) => text.replace(/\W/g, '\\$&');

// A release that imports anything from these fails to build.
const unshipped = ['dev', 'test', 'bench'].map(
  (folder) => new RegExp(`^${literally(path.join(__dirname, folder, path.sep))}`),
);

module.exports = {
  ...config,
  cacheVersion: [config.cacheVersion, ...settings].join('\n'),
  resolver: { ...config.resolver, blockList: [...config.resolver.blockList, ...unshipped] },
};
