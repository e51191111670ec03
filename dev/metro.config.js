const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const shared = ['src', 'domain', 'assets'].map((folder) => path.join(__dirname, '..', folder));

module.exports = { ...config, watchFolders: [...config.watchFolders, ...shared] };
