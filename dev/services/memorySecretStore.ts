import type { SecretStore } from '~/lib/services/services';

/** Keeps secrets in `values`, and refuses the keys that the device keychain refuses. */
export function createMemorySecretStore(values = new Map<string, string>()): SecretStore {
  return {
    getItem: async (key) => values.get(validateKey(key)) ?? null,
    setItem: async (key, value) => void values.set(validateKey(key), value),
    removeItem: async (key) => void values.delete(validateKey(key)),
    clear: async () => values.clear(),
  };
}

function validateKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Secret key "${key}" must match /^[\\w.-]+$/.`);
  return key;
}
