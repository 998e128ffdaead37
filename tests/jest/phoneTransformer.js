const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const babelJest = require('babel-jest');

const esbuildTransformer = require('./esbuildTransformer');

/** Under Jest, Reanimated runs on one thread, so only the worklets of its callers need compiling. */
const REANIMATED_PATH_PATTERN = /\/node_modules\/react-native-(reanimated|worklets)\//;
/** Flow types, worklets, and mocks that must be hoisted. */
const BABEL_SOURCE_PATTERN = /@flow|['"]worklet['"]|react-native-reanimated|jest\.mock\(/;

const CONFIG_FILES = [
  __filename,
  require.resolve('./esbuildTransformer'),
  require.resolve('../../babel.config.js'),
  require.resolve('../../package-lock.json'),
];

function isBabelRequired(source, filePath) {
  if (!filePath.includes('/node_modules/')) return true;
  return !REANIMATED_PATH_PATTERN.test(filePath) && BABEL_SOURCE_PATTERN.test(source);
}

/**
 * Compiles the app with its own Babel configuration. Packages go through esbuild where it can
 * compile them, since Babel would take minutes for the 2,000 files that a screen loads.
 */
module.exports = {
  createTransformer({ platform }) {
    const babel = babelJest.createTransformer({
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    });
    const esbuild = esbuildTransformer.createTransformer({
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    });
    return {
      getCacheKey: createCacheKeyFunction(CONFIG_FILES, [platform]),
      process: (source, filePath, options) =>
        (isBabelRequired(source, filePath) ? babel : esbuild).process(source, filePath, options),
    };
  },
};
