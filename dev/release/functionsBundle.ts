import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { ROOT_DIRECTORY } from '~/dev/stack/paths';
import { buildOptions } from '~/functions/esbuild.config';

import { assertNoToolingSources } from './sourceMap';

const BUNDLE_PATH = path.join(ROOT_DIRECTORY, 'functions/dist/index.js');

// Runs in a process of its own with an empty environment: a cold start with no configuration.
const LOAD_SCRIPT = `
  const startMs = performance.now();
  const functions = require(process.argv[1]);
  const loadTimeMs = performance.now() - startMs;
  const getMessage = (name, data) =>
    functions[name].run({ auth: { uid: 'user' }, data }).catch((error) => error.message);
  Promise.all([
    getMessage('getOAuthConfig', { engine: 'google' }),
    getMessage('measureSpeed', { domain: 'shop.example', strategy: 'mobile' }),
  ]).then((messages) => {
    console.log(JSON.stringify({ loadTimeMs, functionCount: Object.keys(functions).length, messages }));
  });`;

/** Builds the production functions, and checks their sources and how they load unconfigured. */
export function checkFunctionsBundle(): void {
  buildSync(buildOptions);
  assertNoToolingSources(`${BUNDLE_PATH}.map`, '../../contracts/errors.ts');

  const output = execFileSync(process.execPath, ['--eval', LOAD_SCRIPT, BUNDLE_PATH], {
    env: {} as NodeJS.ProcessEnv,
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const { loadTimeMs, functionCount, messages } = JSON.parse(output);
  assert.deepEqual(messages, [
    'GOOGLE_OAUTH_CLIENT_ID is not set.',
    'PAGESPEED_API_KEY is not set.',
  ]);
  console.log(
    `✓ functions: ${functionCount} load in ${Math.round(loadTimeMs)} ms, name missing variables, ` +
      'and hold nothing from dev/'
  );
}
