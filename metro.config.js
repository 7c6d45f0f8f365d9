const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Screenshots and bundles written to build/ must not trigger Fast Refresh.
const outputDirectory = path.join(__dirname, 'build', path.sep);
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${outputDirectory.replace(/\W/g, '\\$&')}`),
];

module.exports = config;
