const resolveWorklets = require('react-native-worklets/jest/resolver');

const NODE_BUILD_PATTERN = /(^|node_modules\/)(@?firebase|@grpc|@?protobufjs)(\/|$)/;

/** Firebase's React Native builds need a device's network stack, so tests load its Node builds. */
module.exports = (request, options) => {
  if (NODE_BUILD_PATTERN.test(request) || NODE_BUILD_PATTERN.test(options.basedir)) {
    const conditions = ['node', 'require', 'default'];
    return options.defaultResolver(request, { ...options, conditions });
  }
  return resolveWorklets(request, options);
};
