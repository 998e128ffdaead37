import type { Engine } from '~/contracts/engine';
import type { ProviderAccount } from '~/dev/providers/client';
import { createOAuthSecret } from '~/lib/connections/connectionSecrets';
import { saveConnection } from '~/lib/connections/manageConnections';
import { linkMatchingProperties } from '~/lib/connections/propertyLinks';
import type { Runtime } from '~/lib/services/runtime';

/** Connects a stand-in account without a browser, links the matching sites and resolves to its id. */
export async function connectStandInAccount(
  runtime: Runtime,
  account: ProviderAccount,
  engine: Engine = 'google'
): Promise<string> {
  const secret =
    engine === 'bing'
      ? { engine, apiKey: account.bingApiKey }
      : createOAuthSecret(engine, await account.getTokens(engine), runtime.clock.getTimeMs());
  const connectionId = await saveConnection(runtime, secret);
  await linkMatchingProperties(runtime);
  return connectionId;
}
