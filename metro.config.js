const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { TAPPA_API_URL = '', TAPPA_MAPBOX_TOKEN = '' } = process.env;
const IGNORED_DIRECTORIES = [
  'android',
  'build',
  'coverage',
  'dist',
  'ios',
  'server',
  'test-results',
];

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[/\\\\])`);
}

function getTransformOptions(entryFiles, options) {
  if (!options.dev && !TAPPA_API_URL.startsWith('https://')) {
    throw new Error(`A release bundle requires an https TAPPA_API_URL, got "${TAPPA_API_URL}"`);
  }
  return defaultConfig.transformer.getTransformOptions(entryFiles, options);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these values, so modules cached with other values are stale.
  cacheVersion: JSON.stringify({ TAPPA_API_URL, TAPPA_MAPBOX_TOKEN }),
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
  transformer: { getTransformOptions },
});
