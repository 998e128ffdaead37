import fs from 'node:fs';
import path from 'node:path';

import { context, type BuildResult } from 'esbuild';

import { buildOptions } from '~/functions/esbuild.config';

import { ROOT_DIRECTORY } from './paths';
import { closeOnExit } from './runCommand';

/** Bundles dev/functions now and after each change. The emulator reloads the bundle by itself. */
export async function watchFunctionsBundle(): Promise<void> {
  const bundler = await context({
    ...buildOptions,
    entryPoints: [path.join(ROOT_DIRECTORY, 'dev/functions/index.ts')],
    outfile: path.join(ROOT_DIRECTORY, 'dev/functions/dist/index.js'),
    sourcemap: false,
    // esbuild would delete the last working bundle when a rebuild fails.
    write: false,
    plugins: [{ name: 'write-changed-files', setup: (build) => build.onEnd(writeChangedFiles) }],
  });
  closeOnExit({ close: () => bundler.dispose() });
  await bundler.rebuild();
  await bundler.watch();
}

function writeChangedFiles({ outputFiles = [] }: BuildResult): void {
  for (const { path: filePath, text } of outputFiles) {
    if (fs.existsSync(filePath) && fs.readFileSync(filePath, 'utf8') === text) continue;
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, text);
  }
}
