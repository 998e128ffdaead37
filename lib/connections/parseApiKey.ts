import { MAX_API_KEY_LENGTH } from '~/contracts/credentials';
import { trimPastedText } from '~/lib/text/trimPastedText';

type ApiKeyResult = { apiKey: string } | { problem: 'empty' | 'malformed' };

export function parseApiKey(input: string): ApiKeyResult {
  if (input.length > MAX_API_KEY_LENGTH) return { problem: 'malformed' };
  const apiKey = trimPastedText(input);
  if (apiKey === '') return { problem: 'empty' };
  return /^[\x21-\x7e]+$/.test(apiKey) ? { apiKey } : { problem: 'malformed' };
}
