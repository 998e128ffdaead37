const { transformSync } = require('esbuild');

/** Compiles a module for the Node projects. Unlike babel-jest, it does not hoist `jest.mock`. */
module.exports = {
  process(source, filePath) {
    return transformSync(source, {
      sourcefile: filePath,
      loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: 'both',
    });
  },
};
