const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');

const baseConfig = require('./jest.base.config');

const SOURCE_DIRECTORY = path.join(__dirname, 'src');
const RENDERING_PATTERN = /\brender\w*\(|\bscreen\.\w/;

/** A screen test calls a `render…` function or queries `screen`. Other tests run only as iOS. */
function listScreenTests() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(relativePath => /\.test\.tsx?$/.test(relativePath))
    .map(relativePath => path.join(SOURCE_DIRECTORY, relativePath))
    .filter(testPath => RENDERING_PATTERN.test(readFileSync(testPath, 'utf8')));
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {...baseConfig, displayName: 'ios'},
    {
      ...baseConfig,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      testMatch: listScreenTests(),
    },
  ],
};
