const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);

// This project is not an npm workspace, so Expo does not find ../src and node_modules by itself.
config.watchFolders = [path.resolve(__dirname, '..'), path.join(repositoryRoot, 'node_modules')];

module.exports = config;
