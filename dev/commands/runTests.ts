import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { runInForeground } from '~/dev/stack/childProcess';
import type { DevService } from '~/dev/stack/devService';
import { ROOT_DIRECTORY } from '~/dev/stack/paths';
import { ensureServices, runCommand } from '~/dev/stack/runCommand';
import { BACKEND_SERVICES, METRO_SERVICE } from '~/dev/stack/services';

const TESTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'tests', path.sep);
const BROWSER_TESTS_DIRECTORY = path.join(TESTS_DIRECTORY, 'browser', path.sep);
const BACKEND_IMPORT_PATTERN = /~\/(tests\/support\/(testRuntime|renderApp)|dev\/ports)/;

function isBackendTest(filePath: string): boolean {
  if (filePath.startsWith(TESTS_DIRECTORY)) return true;
  return BACKEND_IMPORT_PATTERN.test(fs.readFileSync(filePath, 'utf8'));
}

function listRequiredServices(jestArgs: string[]): DevService[] {
  const output = execFileSync('jest', ['--listTests', ...jestArgs], { encoding: 'utf8' });
  const filePaths = output.split('\n').filter((line) => path.isAbsolute(line));
  if (filePaths.some((filePath) => filePath.startsWith(BROWSER_TESTS_DIRECTORY))) {
    return [...BACKEND_SERVICES, METRO_SERVICE];
  }
  return filePaths.some(isBackendTest) ? BACKEND_SERVICES : [];
}

runCommand(async () => {
  const jestArgs = process.argv.slice(2);
  await ensureServices(listRequiredServices(jestArgs));
  return runInForeground({
    command: 'jest',
    args: jestArgs,
    env: { METADATA_SERVER_DETECTION: 'none' },
  });
});
