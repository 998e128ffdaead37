import { createNodeRuntime } from '~/dev/services/nodeRuntime';
import type { NodeServicesOptions } from '~/dev/services/nodeServices';

import { addCleanup } from './cleanups';

/** A new device with its own Firebase app and database, closed after the current test. */
export async function createTestRuntime(options?: NodeServicesOptions) {
  const runtime = await createNodeRuntime(options);
  addCleanup(runtime.close);
  return runtime;
}
