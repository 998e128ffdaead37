import pLimit from 'p-limit';

import type { SecretStore } from '~/lib/services/services';

type Keychain = Omit<SecretStore, 'clear'>;

type Generation = 0 | 1;
type KeyIndex = Record<string, Generation>;

const INDEX_KEY = 'index';
/** Some iOS releases refuse values above 2,048 bytes, and a code point takes up to four. */
const CHUNK_PATTERN = /.{1,500}/gsu;

/**
 * Adds what the keychain lacks: values of any length, and a list of keys for `clear`. A value is
 * written to the unused one of two generations and takes effect when the index names that
 * generation, so an interrupted write leaves the previous value intact.
 */
export function createSecretStore(keychain: Keychain): SecretStore {
  const enqueue = pLimit(1);
  const getChunkKey = (key: string, generation: Generation, chunkIndex: number) =>
    `${key}.${generation}.${chunkIndex}`;

  const readIndex = async (): Promise<KeyIndex> =>
    JSON.parse((await keychain.getItem(INDEX_KEY)) ?? '{}');
  const writeIndex = (index: KeyIndex) => keychain.setItem(INDEX_KEY, JSON.stringify(index));

  async function readChunks(key: string, generation: Generation): Promise<string[]> {
    const chunks: string[] = [];
    for (;;) {
      const chunk = await keychain.getItem(getChunkKey(key, generation, chunks.length));
      if (chunk === null) return chunks;
      chunks.push(chunk);
    }
  }

  // Last chunk first, so that `readChunks` still finds what an interrupted deletion leaves.
  async function deleteChunks(key: string, generation: Generation): Promise<void> {
    const { length } = await readChunks(key, generation);
    for (let chunkIndex = length - 1; chunkIndex >= 0; chunkIndex--) {
      await keychain.removeItem(getChunkKey(key, generation, chunkIndex));
    }
  }

  async function getItem(key: string): Promise<string | null> {
    const generation = (await readIndex())[key];
    return generation === undefined ? null : (await readChunks(key, generation)).join('');
  }

  async function setItem(key: string, value: string): Promise<void> {
    const index = await readIndex();
    const [previous, next] = index[key] === 0 ? ([0, 1] as const) : ([1, 0] as const);
    await deleteChunks(key, next);
    for (const [chunkIndex, chunk] of (value.match(CHUNK_PATTERN) ?? []).entries()) {
      await keychain.setItem(getChunkKey(key, next, chunkIndex), chunk);
    }
    await writeIndex({ ...index, [key]: next });
    await deleteChunks(key, previous);
  }

  async function removeItem(key: string): Promise<void> {
    const index = await readIndex();
    delete index[key];
    await writeIndex(index);
    await deleteChunks(key, 0);
    await deleteChunks(key, 1);
  }

  async function clear(): Promise<void> {
    for (const key of Object.keys(await readIndex())) await removeItem(key);
  }

  return {
    getItem: (key) => enqueue(getItem, key),
    setItem: (key, value) => enqueue(setItem, key, value),
    removeItem: (key) => enqueue(removeItem, key),
    clear: () => enqueue(clear),
  };
}
