const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

execFileSync(process.execPath, ['--import', 'tsx', 'scripts/list-libraries.ts'], {
  cwd: __dirname,
});

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
});
