import { truncateSnippet } from './snippet';

it.each([
  ['keeps text at the limit', 'Blue mugs!', 'Blue mugs!'],
  ['cuts at the end of a word', 'Blue stoneware mugs', 'Blue …'],
  ['keeps a word that ends at the limit', 'Blue bowls and mugs', 'Blue bowls …'],
  ['cuts one long word without splitting an emoji', '🍵'.repeat(11), `${'🍵'.repeat(10)} …`],
])('%s', (_, text, expectedText) => {
  expect(truncateSnippet(text, 10)).toBe(expectedText);
});
