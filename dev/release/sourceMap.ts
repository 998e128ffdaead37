import fs from 'node:fs';

/** Matches a path inside one of the project's own tooling directories, however it is rooted. */
const TOOLING_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|tests|bench)\//;

/** Throws unless the bundle that `sourceMapPath` describes holds `expectedSource` and no tooling. */
export function assertNoToolingSources(sourceMapPath: string, expectedSource: string): void {
  const { sources }: { sources: string[] } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  // Proves that the paths have the form that the pattern expects.
  if (!sources.includes(expectedSource)) {
    throw new Error(`${sourceMapPath} does not list the source ${expectedSource}.`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${sourceMapPath} lists tooling sources: ${toolingSources.join(', ')}.`);
  }
}
