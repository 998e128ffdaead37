const path = require('node:path');

const { buildSync } = require('esbuild');

/**
 * Bundling resolves `~/contracts`, which lies outside the directory that Firebase uploads.
 * @type {import("esbuild").BuildOptions}
 */
const buildOptions = {
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outfile: path.join(__dirname, 'dist/index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
  sourcemap: true,
  logLevel: 'warning',
};

module.exports = { buildOptions };

if (require.main === module) buildSync(buildOptions);
