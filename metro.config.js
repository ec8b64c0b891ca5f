const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('node:path');

const serverDirectory = path.join(__dirname, 'server', path.sep);
const escapedServerDirectory = serverDirectory.replace(/[^\w]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [new RegExp(`^${escapedServerDirectory}`)]},
});
