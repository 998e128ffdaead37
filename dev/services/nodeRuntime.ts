import { verifyEntitlement } from '~/lib/billing/subscription';
import { createRuntime, type Runtime } from '~/lib/services/runtime';

import { createNodeServices, type NodeServices, type NodeServicesOptions } from './nodeServices';

export type NodeRuntime = NodeServices & Runtime;

/** With a `tier`, the entitlement is stored already, as after an earlier launch. */
export async function createNodeRuntime(options: NodeServicesOptions = {}): Promise<NodeRuntime> {
  const services = await createNodeServices(options);
  const runtime = { ...(await createRuntime(services)), ...services };
  if (options.tier) await verifyEntitlement(runtime);
  return runtime;
}
