const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Metro watches only the workspaces by default, and would ignore edits to the app.
config.watchFolders.push(...['app', 'src', 'assets'].map((name) => path.join(__dirname, '..', name)));

module.exports = config;
