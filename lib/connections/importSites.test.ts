import { listSites } from '~/lib/sites/siteStore';
import { createLocalRuntime } from '~/tests/support/localRuntime';

import { insertConnection, listPropertyLinks } from './connectionStore';
import { importSites } from './importSites';

const CONNECTION = {
  id: 'connection',
  engine: 'google',
  status: 'active',
  accountLabel: 'Google',
  connectedAtMs: 0,
};
const PROPERTIES = ['first.example', 'second.example'].map((host) => ({
  id: `sc-domain:${host}`,
  host,
}));

let runtime;
const importProperties = () => importSites(runtime, CONNECTION, PROPERTIES);
const runSql = (sql) => runtime.database.runTransaction((transaction) => transaction.run(sql));

beforeEach(async () => {
  runtime = await createLocalRuntime();
  await runtime.database.runTransaction((transaction) => insertConnection(transaction, CONNECTION));
});

it('imports no site when the selection passes the free limit', async () => {
  await runtime.setPro(false);

  await expect(importProperties()).rejects.toMatchObject({ reason: 'sites' });
  expect(await listSites(runtime.database)).toEqual([]);
});

it('leaves no site behind when it is interrupted before the links', async () => {
  await runSql(`CREATE TRIGGER interrupt BEFORE INSERT ON property_links
                BEGIN SELECT RAISE(ABORT, 'interrupted'); END`);

  await expect(importProperties()).rejects.toThrow('interrupted');
  expect(await listSites(runtime.database)).toEqual([]);
});

it('adds each site once when it is started twice', async () => {
  await Promise.allSettled([importProperties(), importProperties()]);

  expect(await listSites(runtime.database)).toHaveLength(2);
  expect(await listPropertyLinks(runtime.database)).toHaveLength(2);
});
