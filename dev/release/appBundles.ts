import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { runInForeground } from '~/dev/stack/childProcess';
import { ROOT_DIRECTORY } from '~/dev/stack/paths';
import { EXPO_ENV } from '~/dev/stack/services';

import { assertNoToolingSources } from './sourceMap';

const MAX_BUNDLE_BYTES = 7_000_000;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

/** Exports the production entry to Hermes bytecode, and checks its size and its sources. */
export async function checkAppBundle(platform: 'ios' | 'android'): Promise<void> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const exitCode = await runInForeground({
    command: 'expo',
    args: ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
    env: EXPO_ENV,
  });
  assert.equal(exitCode, 0, `expo export --platform ${platform} exited with ${exitCode}.`);

  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  assert.match(bundlePath, /\.hbc$/);
  assertNoToolingSources(`${bundlePath}.map`, '/components/AppRoot.tsx');

  const { size } = fs.statSync(bundlePath);
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`
  );
  console.log(`✓ ${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, nothing from dev/`);
}
