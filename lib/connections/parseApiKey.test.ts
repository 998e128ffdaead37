import { parseApiKey } from './parseApiKey';

it.each([' abc123\r\n', '"abc123"', '\u200Babc123\u00A0'])('reads %j as abc123', (input) => {
  expect(parseApiKey(input)).toEqual({ apiKey: 'abc123' });
});

it('refuses a key that was copied with its label', () => {
  expect(parseApiKey('API key: abc123')).toEqual({ problem: 'malformed' });
});
