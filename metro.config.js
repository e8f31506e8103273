const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const HTTPS_ORIGIN_PATTERN = /^https:\/\/[\w.-]+(:\d+)?$/;
const UNWATCHED_DIRECTORIES = ['server', '.data', 'dist'];

const serverUrl = process.env.OUTGATE_SERVER_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

function buildDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory, path.sep).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines OUTGATE_SERVER_URL, so a cached transform is valid for one value only.
  cacheVersion: serverUrl,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      UNWATCHED_DIRECTORIES.map(buildDirectoryPattern),
    ].flat(),
  },
  transformer: {
    getTransformOptions(entryFiles, options, getDependenciesOf) {
      if (!options.dev && !HTTPS_ORIGIN_PATTERN.test(serverUrl)) {
        throw new Error(
          `OUTGATE_SERVER_URL="${serverUrl}" is invalid. A release bundle requires an https ` +
            'origin with no path or trailing slash, such as https://outgate.example.com',
        );
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependenciesOf);
    },
  },
});
