import { AppError } from '~/contracts/errors';
import { DAY_MS } from '~/contracts/duration';
import { createProviderAccount } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { createSite, updateSite } from '~/lib/sites/siteStore';
import { createTestRuntime } from '~/tests/support/testRuntime';

import { callWithCredentials } from './callWithCredentials';
import { readSecret } from './connectionSecrets';
import { findConnection, listConnections, listPropertyLinks } from './connectionStore';
import { connectBing, disconnectAccount, saveConnection } from './manageConnections';
import { fetchProperties, linkMatchingProperties, unlinkProperty } from './propertyLinks';

const DOMAINS = ['first.example', 'second.example'];

async function setUpConnection({ engine = 'google', tier = 'pro' } = {}) {
  const runtime = await createTestRuntime({ tier });
  const account = await createProviderAccount({ domains: DOMAINS });
  const connectionId = await connectStandInAccount(runtime, account, engine);
  return { runtime, account, connectionId };
}

async function setUpLinkedSite() {
  const context = await setUpConnection();
  const site = await createSite(context.runtime, { domain: DOMAINS[0], displayName: null });
  await linkMatchingProperties(context.runtime);
  return { ...context, site };
}

describe('credentials', () => {
  it('shares one refresh between concurrent calls', async () => {
    const { runtime, account, connectionId } = await setUpConnection();
    await account.setFault('expiredToken');
    await Promise.all([1, 2, 3].map(() => fetchProperties(runtime, connectionId)));
    expect(await account.getRefreshCount()).toBe(1);
  });

  it('refreshes a Yandex token before it expires and stores the new refresh token', async () => {
    const { runtime, connectionId } = await setUpConnection({ engine: 'yandex' });
    const oldSecret = await readSecret(runtime.secrets, connectionId);
    runtime.clock.setTimeMs(oldSecret.refreshAtMs + 1);
    await fetchProperties(runtime, connectionId);
    const newSecret = await readSecret(runtime.secrets, connectionId);
    expect(newSecret.refreshToken).not.toBe(oldSecret.refreshToken);
  });

  it.each([
    ['google', 'credentialsExpired'],
    ['bing', 'invalidApiKey'],
    ['yandex', 'credentialsExpired'],
  ])('marks a refused %s connection expired', async (engine, code) => {
    const { runtime, account, connectionId } = await setUpConnection({ engine });
    await account.setFault('revoked');
    await expect(fetchProperties(runtime, connectionId)).rejects.toMatchObject({ code });
    expect(await findConnection(runtime.database, connectionId)).toMatchObject({
      status: 'expired',
    });
  });

  it('keeps the connection active when the phone is offline', async () => {
    const { runtime, connectionId } = await setUpConnection();
    runtime.clock.advanceTime(DAY_MS);
    runtime.network.setOnline(false);
    await expect(fetchProperties(runtime, connectionId)).rejects.toMatchObject({ code: 'offline' });
    expect(await findConnection(runtime.database, connectionId)).toMatchObject({
      status: 'active',
    });
  });

  it('keeps a renewed connection active when its old key is refused afterwards', async () => {
    const { runtime, connectionId } = await setUpConnection({ engine: 'bing' });
    async function renewThenRefuse() {
      await saveConnection(runtime, { engine: 'bing', apiKey: 'new-key' }, { connectionId });
      throw new AppError('invalidApiKey', 'Test refusal.');
    }
    await callWithCredentials(runtime, { connectionId }, renewThenRefuse).catch(() => undefined);
    expect(await findConnection(runtime.database, connectionId)).toMatchObject({
      status: 'active',
    });
  });

  it('stores no secret when the account is disconnected during a refresh', async () => {
    const { runtime, connectionId } = await setUpConnection();
    runtime.clock.advanceTime(DAY_MS);
    const call = async (...parameters) => {
      await disconnectAccount(runtime, connectionId);
      return runtime.backend.call(...parameters);
    };
    await expect(
      fetchProperties({ ...runtime, backend: { call } }, connectionId)
    ).rejects.toMatchObject({ code: 'credentialsExpired' });
    expect(await readSecret(runtime.secrets, connectionId)).toBeNull();
  });
});

describe('accounts', () => {
  it("stores nothing of a free user's second connection", async () => {
    const { runtime, account } = await setUpConnection({ tier: 'free' });
    await expect(connectStandInAccount(runtime, account, 'bing')).rejects.toMatchObject({
      reason: 'connections',
    });
    expect([...runtime.secretValues.values()].join()).not.toContain(account.bingApiKey);
  });

  it('stores no Bing key that it could not check', async () => {
    const runtime = await createTestRuntime();
    runtime.network.setOnline(false);
    await expect(connectBing(runtime, 'key')).rejects.toMatchObject({ code: 'offline' });
    expect([...runtime.secretValues, ...(await listConnections(runtime.database))]).toEqual([]);
  });

  it('numbers a second account of one engine', async () => {
    const { runtime, account } = await setUpConnection();
    await connectStandInAccount(runtime, account);
    const connections = await listConnections(runtime.database);
    expect(connections.map(({ accountLabel }) => accountLabel)).toEqual(['Google', 'Google 2']);
  });
});

describe('property links', () => {
  it('links a new site to its property', async () => {
    const { runtime, site } = await setUpLinkedSite();
    expect(await listPropertyLinks(runtime.database, site.id)).toMatchObject([
      { propertyId: 'sc-domain:first.example' },
    ]);
  });

  it('links on the next attempt after the engine failed', async () => {
    const { runtime, account } = await setUpConnection();
    await createSite(runtime, { domain: DOMAINS[0], displayName: null });
    await account.setFault('quota');
    await linkMatchingProperties(runtime);
    expect(await listPropertyLinks(runtime.database)).toEqual([]);

    await account.setFault(null);
    await linkMatchingProperties(runtime);

    expect(await listPropertyLinks(runtime.database)).toHaveLength(1);
  });

  it('links a site after the wrong account is reconnected as the right one', async () => {
    const runtime = await createTestRuntime();
    await createSite(runtime, { domain: DOMAINS[0], displayName: null });
    const connectionId = await connectStandInAccount(
      runtime,
      await createProviderAccount(),
      'bing'
    );
    const { bingApiKey } = await createProviderAccount({ domains: DOMAINS });

    await connectBing(runtime, bingApiKey, { connectionId });
    await linkMatchingProperties(runtime);

    expect(await listPropertyLinks(runtime.database)).toHaveLength(1);
  });

  it('does not restore a link that the user removed', async () => {
    const { runtime, site } = await setUpLinkedSite();
    await unlinkProperty(runtime, site.id, 'google');
    await linkMatchingProperties(runtime);
    expect(await listPropertyLinks(runtime.database)).toEqual([]);
  });

  it("replaces the link when the site's domain changes", async () => {
    const { runtime, site } = await setUpLinkedSite();
    await updateSite(runtime, site.id, { domain: DOMAINS[1] });
    await linkMatchingProperties(runtime);
    expect(await listPropertyLinks(runtime.database)).toMatchObject([
      { propertyId: 'sc-domain:second.example' },
    ]);
  });

  it('removes the links of a disconnected account', async () => {
    const { runtime, connectionId } = await setUpLinkedSite();
    await disconnectAccount(runtime, connectionId);
    expect(await listPropertyLinks(runtime.database)).toEqual([]);
  });
});
