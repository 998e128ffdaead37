import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { HOUR_MS } from '~/contracts/duration';
import { platformSchema } from '~/contracts/platform';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '~/dev/ports';

const METADATA = { revision: 1, schemaVersion: 1 };
const SITE = {
  ...METADATA,
  domain: 'shop.example',
  displayName: null,
  platform: 'unknown',
  createdAtMs: 1,
  sortOrder: 0,
  keywords: [{ text: 'mug', createdAtMs: 1 }],
  competitors: [],
};
const TOMBSTONE = { deleted: true, revision: 2 };
const RIVAL = { domain: 'rival.example', createdAtMs: 1 };
const OTHER_RIVAL = { domain: 'other.example', createdAtMs: 2 };
const LOGO = { ...METADATA, logo: 'data:image/png;base64,AAAA' };
const VALID_DOCUMENTS = [
  ['sites/a', SITE],
  ['settings/preferences', { ...METADATA, language: 'tr' }],
  ['settings/report', { ...METADATA, sections: ['audit'] }],
  ['settings/logo', { ...METADATA, logo: null }],
];

let environment;
let uid;

beforeAll(async () => {
  // The SDK logs each denied write, and most writes here are meant to be denied.
  setLogLevel('silent');
  const rules = readFileSync(join(__dirname, '../../firestore.rules'), 'utf8');
  environment = await initializeTestEnvironment({
    projectId: `${PROJECT_ID}-rules`,
    firestore: { rules, host: LOOPBACK_HOST, port: PORTS.firestore },
  });
});
afterAll(() => environment.cleanup());
beforeEach(() => {
  uid = randomUUID();
});

const connectAsUser = (userId, claims = {}) =>
  environment
    .authenticatedContext(userId, { email: 'user@sitepano.example', ...claims })
    .firestore();
const getOwnDocument = (path, claims = {}) =>
  connectAsUser(uid, claims).doc(`users/${uid}/${path}`);
const storeAsAdmin = (path, data) =>
  environment.withSecurityRulesDisabled((context) => context.firestore().doc(path).set(data));
const storeOwnDocument = (path, data) => storeAsAdmin(`users/${uid}/${path}`, data);
const createProClaims = (remainingMs = HOUR_MS) => ({ proExpiresAtMs: Date.now() + remainingMs });
const expectAllowed = (request) => expect(request.then(() => 'allowed')).resolves.toBe('allowed');
const expectDenied = (request) =>
  expect(request).rejects.toMatchObject({ code: 'permission-denied' });

describe('access', () => {
  it.each(VALID_DOCUMENTS)('lets the owner write and read %s', async (path, data) => {
    await getOwnDocument(path).set(data);

    expect((await getOwnDocument(path).get()).data()).toEqual(data);
  });

  describe.each([
    ['another user', () => connectAsUser('someone-else', createProClaims())],
    ['a signed-out client', () => environment.unauthenticatedContext().firestore()],
    ['the owner without an account', () => environment.authenticatedContext(uid).firestore()],
  ])('%s', (_description, connect) => {
    it.each(VALID_DOCUMENTS)('cannot write %s', (path, data) =>
      expectDenied(connect().doc(`users/${uid}/${path}`).set(data))
    );

    it.each(['sites', 'settings'])('cannot list %s', (name) =>
      expectDenied(connect().collection(`users/${uid}/${name}`).get())
    );
  });

  it('denies a query across all users', () =>
    expectDenied(connectAsUser(uid).collectionGroup('sites').get()));

  it.each([
    'users/UID',
    'users/UID/settings/entitlement',
    'users/UID/roles/admin',
    'users/UID/sites/a/keywords/b',
    'deletedUsers/UID',
  ])('denies a write to %s', (path) =>
    expectDenied(connectAsUser(uid).doc(path.replace('UID', uid)).set(METADATA))
  );

  it('denies a write from a deleted account', async () => {
    await storeAsAdmin(`deletedUsers/${uid}`, {});

    await expectDenied(getOwnDocument('sites/a').set(SITE));
  });

  it('does not let a deleted account remove its marker', async () => {
    await storeAsAdmin(`deletedUsers/${uid}`, {});

    await expectDenied(connectAsUser(uid).doc(`deletedUsers/${uid}`).delete());
  });
});

describe('fields', () => {
  describe.each([...VALID_DOCUMENTS, ['sites/deleted', TOMBSTONE]])('%s', (path, data) => {
    it.each([{ isPro: true }, { role: 'admin' }])('rejects the unknown field %j', (field) =>
      expectDenied(getOwnDocument(path, createProClaims()).set({ ...data, ...field }))
    );
  });

  it.each(platformSchema.options)('accepts the platform %s', (platform) =>
    expectAllowed(getOwnDocument('sites/a').set({ ...SITE, platform }))
  );

  it('rejects a site with a missing field', () => {
    const { sortOrder: _sortOrder, ...site } = SITE;
    return expectDenied(getOwnDocument('sites/a').set(site));
  });

  it.each([
    ['a numeric domain', { domain: 7 }],
    ['a URL as the domain', { domain: 'https://shop.example/' }],
    ['a domain over 253 characters', { domain: `${'a'.repeat(246)}.example` }],
    ['a name over 160 characters', { displayName: 'a'.repeat(161) }],
    ['an unknown platform', { platform: 'other-cms' }],
    ['a text as createdAtMs', { createdAtMs: 'today' }],
    ['a fractional sortOrder', { sortOrder: 0.5 }],
    ['a map as keywords', { keywords: {} }],
    ['over 10,000 keywords', { keywords: Array(10_001).fill(0) }],
    ['over 1,000 competitors', { competitors: Array(1001).fill(0) }],
    ['revision 0', { revision: 0 }],
    ['an unknown schemaVersion', { schemaVersion: 2 }],
  ])('rejects a site with %s', (_description, fields) =>
    expectDenied(getOwnDocument('sites/a', createProClaims()).set({ ...SITE, ...fields }))
  );

  it.each([
    ['an unknown language', 'settings/preferences', { language: 'de' }],
    ['a text as sections', 'settings/report', { sections: 'audit' }],
    ['oversized sections', 'settings/report', { sections: ['a'.repeat(2001)] }],
    ['a numeric logo', 'settings/logo', { logo: 7 }],
    ['an oversized logo', 'settings/logo', { logo: 'a'.repeat(700_001) }],
  ])('rejects %s', (_description, path, fields) =>
    expectDenied(getOwnDocument(path, createProClaims()).set({ ...METADATA, ...fields }))
  );

  it('does not let an older schema overwrite a newer one', async () => {
    await storeOwnDocument('sites/a', { ...SITE, schemaVersion: 2 });

    await expectDenied(getOwnDocument('sites/a').set(SITE));
  });
});

describe('deletion', () => {
  it('lets a tombstone replace a site', async () => {
    await storeOwnDocument('sites/a', { ...SITE, competitors: [RIVAL] });

    await expectAllowed(getOwnDocument('sites/a').set(TOMBSTONE));
  });

  it('denies overwriting a tombstone', async () => {
    await storeOwnDocument('sites/a', TOMBSTONE);

    await expectDenied(getOwnDocument('sites/a').set({ ...SITE, revision: 3 }));
  });

  it.each(VALID_DOCUMENTS)('denies a hard delete of %s', async (path, data) => {
    await storeOwnDocument(path, data);

    await expectDenied(getOwnDocument(path).delete());
  });
});

describe('Pro', () => {
  describe.each([
    ['a competitor', 'sites/a', { ...SITE, competitors: [RIVAL] }],
    ['a logo', 'settings/logo', LOGO],
  ])('adding %s', (_description, path, data) => {
    it('is allowed with the claim', () =>
      expectAllowed(getOwnDocument(path, createProClaims()).set(data)));

    it('is denied without the claim', () => expectDenied(getOwnDocument(path).set(data)));

    it('is denied with an expired claim', () =>
      expectDenied(getOwnDocument(path, createProClaims(-HOUR_MS)).set(data)));
  });

  it('lets a lapsed user edit a site and remove one of its competitors', async () => {
    await storeOwnDocument('sites/a', { ...SITE, competitors: [RIVAL, OTHER_RIVAL] });

    await expectAllowed(
      getOwnDocument('sites/a').set({ ...SITE, displayName: 'Shop', competitors: [RIVAL] })
    );
  });

  it('does not let a lapsed user swap a competitor', async () => {
    await storeOwnDocument('sites/a', { ...SITE, competitors: [RIVAL] });

    await expectDenied(getOwnDocument('sites/a').set({ ...SITE, competitors: [OTHER_RIVAL] }));
  });

  it('lets a lapsed user remove the logo', async () => {
    await storeOwnDocument('settings/logo', LOGO);

    await expectAllowed(getOwnDocument('settings/logo').set({ ...LOGO, logo: null }));
  });

  it('does not let a lapsed user replace the logo', async () => {
    await storeOwnDocument('settings/logo', LOGO);

    await expectDenied(getOwnDocument('settings/logo').set({ ...LOGO, logo: `${LOGO.logo}BBBB` }));
  });
});
