import { createMemorySecretStore } from '~/dev/services/memorySecretStore';

import { createSecretStore } from './secretStore';

const LONG_VALUE = 'ğ😀\n'.repeat(2000);

function setUpSecretStore() {
  const entries = new Map();
  const keychain = createMemorySecretStore(entries);
  return { entries, keychain, secrets: createSecretStore(keychain) };
}

it.each([
  ['an empty', ''],
  ['a short', 'token'],
  ['a long', LONG_VALUE],
])('returns %s value unchanged', async (_, value) => {
  const { secrets } = setUpSecretStore();

  await secrets.setItem('key', value);

  expect(await secrets.getItem('key')).toBe(value);
});

it('writes no keychain entry above 2,048 bytes', async () => {
  const { entries, secrets } = setUpSecretStore();

  await secrets.setItem('key', '😀'.repeat(2000));

  const byteCounts = [...entries.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(2048);
});

it('keeps nothing of a longer previous value', async () => {
  const { entries, secrets } = setUpSecretStore();
  await secrets.setItem('key', LONG_VALUE);

  await secrets.setItem('key', 'short');

  expect(await secrets.getItem('key')).toBe('short');
  expect([...entries.values()].join()).not.toContain('ğ');
});

it('keeps the previous value when a write fails partway', async () => {
  const { keychain, secrets } = setUpSecretStore();
  await secrets.setItem('key', 'previous');
  const { setItem } = keychain;
  jest
    .spyOn(keychain, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('The keychain is locked.'));

  await expect(secrets.setItem('key', LONG_VALUE)).rejects.toThrow('locked');

  expect(await secrets.getItem('key')).toBe('previous');
});

it('keeps both values of concurrent writes', async () => {
  const { secrets } = setUpSecretStore();

  await Promise.all([secrets.setItem('a', '1'), secrets.setItem('b', '2')]);

  expect([await secrets.getItem('a'), await secrets.getItem('b')]).toEqual(['1', '2']);
});

it('returns null after a removal', async () => {
  const { secrets } = setUpSecretStore();
  await secrets.setItem('key', 'token');

  await secrets.removeItem('key');

  expect(await secrets.getItem('key')).toBeNull();
});

it('clears the secrets that an earlier install wrote', async () => {
  const { entries, keychain, secrets } = setUpSecretStore();
  await secrets.setItem('a', LONG_VALUE);
  await secrets.setItem('b', 'token');

  await createSecretStore(keychain).clear();

  expect([...entries]).toEqual([['index', '{}']]);
});
