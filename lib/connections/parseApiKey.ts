import { MAX_API_KEY_LENGTH } from '~/contracts/credentials';

type ApiKeyResult = { apiKey: string } | { problem: 'empty' | 'malformed' };

const ENCLOSING_CHARACTERS = /^[\s\u200B-\u200F"'“‘]+|[\s\u200B-\u200F"'”’]+$/g;

/** Removes the whitespace and quotes that come along when a key is copied. */
export function parseApiKey(input: string): ApiKeyResult {
  if (input.length > MAX_API_KEY_LENGTH) return { problem: 'malformed' };
  const apiKey = input.replace(ENCLOSING_CHARACTERS, '');
  if (apiKey === '') return { problem: 'empty' };
  return /^[\x21-\x7e]+$/.test(apiKey) ? { apiKey } : { problem: 'malformed' };
}
