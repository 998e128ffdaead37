const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro settings that the production entry and the dev entry share. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);

  config.transformer.getTransformOptions = async () => ({
    transform: {
      // Expo's own import transform adds a getter function for every export; Babel's adds none.
      experimentalImportSupport: false,
      // A module is evaluated on first use, which keeps Firestore out of a launch with sync off.
      inlineRequires: true,
      // Every component uses these, and an inlined `require` would repeat at each use.
      nonInlinedRequires: [
        'react',
        'react/jsx-runtime',
        'react-native',
        'react-native-css-interop/jsx-runtime',
      ],
    },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    // NativeWind's default on a phone is 14, which would shrink every spacing class.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
