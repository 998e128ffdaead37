const config = require('../babel.config');

// A browser runs Reanimated on one thread, so only the worklets of its callers need compiling.
// Leaving out its own shortens the first bundle of the preview.
const REANIMATED_OVERRIDE = {
  test: (filePath) => /\/node_modules\/react-native-(reanimated|worklets)\//.test(filePath),
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind', reanimated: false }],
    ['nativewind/babel', false],
  ],
};

module.exports = (api) => {
  const isBrowser = api.caller((caller) => caller?.platform === 'web');
  return { ...config, overrides: isBrowser ? [REANIMATED_OVERRIDE] : [] };
};
