import { z } from 'zod/v3';

import type { Credentials } from '~/contracts/credentials';
import type { Engine } from '~/contracts/engine';
import {
  OAUTH_RETURN_URI,
  oauthExchangeContract,
  type OAuthEngine,
  type OAuthTokens,
} from '~/contracts/oauth';
import { integerSchema } from '~/contracts/schemas';
import { getServiceUrl } from '~/dev/ports';

import { faultRequestSchema, type AccountOptionsInput, type ProviderFault } from './accountOptions';
import { DEFAULT_ACCOUNT_ID, getBingApiKey } from './identifiers';

export type { ProviderFault } from './accountOptions';
export { AGENCY_ACCOUNT_ID, getPropertyId } from './identifiers';

/** One user of all three stand-in engines. Its faults and counts affect no other account. */
export interface ProviderAccount {
  id: string;
  bingApiKey: string;
  /** Applies to every engine unless `engine` is given. Null clears the fault. */
  setFault(fault: ProviderFault | null, engine?: Engine): Promise<void>;
  getFault(engine: Engine): Promise<ProviderFault | null>;
  /** The API requests so far, without OAuth requests. */
  getRequestCount(engine?: Engine): Promise<number>;
  getRefreshCount(): Promise<number>;
  /** Issues tokens without a browser. */
  getTokens(engine: OAuthEngine): Promise<OAuthTokens>;
  getCredentials<Name extends Engine>(engine: Name): Promise<Credentials & { engine: Name }>;
  /** Submits the consent page over HTTP and resolves to the URL that the app would be opened with. */
  authorize(authorizationUrl: string, decision?: 'allow' | 'deny'): Promise<string>;
}

const countsSchema = z.object({
  requestCounts: z.object({ google: integerSchema, bing: integerSchema, yandex: integerSchema }),
  refreshCount: integerSchema,
});

export async function createProviderAccount(
  options: AccountOptionsInput = {}
): Promise<ProviderAccount> {
  const { id } = z.object({ id: z.string() }).parse(await sendControlRequest('', options));
  return getProviderAccount(id);
}

export function getProviderAccount(id = DEFAULT_ACCOUNT_ID): ProviderAccount {
  const bingApiKey = getBingApiKey(id);
  const getCounts = async () => countsSchema.parse(await sendControlRequest(`/${id}/counts`));
  const getTokens = async (engine: Engine) =>
    oauthExchangeContract.output.parse(await sendControlRequest(`/${id}/tokens`, { engine }));

  return {
    id,
    bingApiKey,
    getTokens,
    async setFault(fault, engine) {
      await sendControlRequest(`/${id}/fault`, { fault, engine });
    },
    async getFault(engine) {
      return faultRequestSchema.parse(await sendControlRequest(`/${id}/fault/${engine}`)).fault;
    },
    async getRequestCount(engine) {
      const { requestCounts: counts } = await getCounts();
      return engine ? counts[engine] : counts.google + counts.bing + counts.yandex;
    },
    getRefreshCount: async () => (await getCounts()).refreshCount,
    async getCredentials<Name extends Engine>(engine: Name) {
      const secret =
        engine === 'bing'
          ? { apiKey: bingApiKey }
          : { accessToken: (await getTokens(engine)).accessToken };
      return { engine, ...secret } as Credentials & { engine: Name };
    },
    async authorize(authorizationUrl, decision = 'allow') {
      const callbackUrl = await getRedirectTarget(authorizationUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: String(new URLSearchParams({ account: id, decision })),
      });
      return OAUTH_RETURN_URI + new URL(await getRedirectTarget(callbackUrl)).search;
    },
  };
}

async function sendControlRequest(path: string, body?: object): Promise<unknown> {
  const response = await fetch(`${getServiceUrl('providers')}/control/accounts${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (response.ok) return response.json();
  throw new Error(
    `Control request ${path} failed with ${response.status}: ${await response.text()}`
  );
}

async function getRedirectTarget(url: string, init?: RequestInit): Promise<string> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const text = await response.text();
  const location = response.headers.get('Location');
  if (!location) throw new Error(`Expected a redirect, got HTTP ${response.status}: ${text}`);
  return location;
}
