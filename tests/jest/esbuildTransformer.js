const path = require('node:path');

const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

/** Compiles a module to CommonJS. Unlike babel-jest, it does not hoist `jest.mock`. */
module.exports = {
  createTransformer: ({ define } = {}) => ({
    process: (source, filePath) =>
      transformSync(source, {
        sourcefile: filePath,
        loader: LOADERS[path.extname(filePath)] ?? 'jsx',
        jsx: 'automatic',
        format: 'cjs',
        target: 'node20',
        supported: { 'dynamic-import': false },
        sourcemap: 'both',
        define,
      }),
  }),
};
