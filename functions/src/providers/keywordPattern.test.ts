import fc from 'fast-check';
import { RE2JS } from 're2js';

import { cleanKeyword, keywordTextSchema, MAX_KEYWORD_LENGTH } from '~/contracts/keyword';

import { batchKeywords, createExactExpression, MAX_EXPRESSION_LENGTH } from './keywordPattern';

const OPTIONS = { seed: 1, numRuns: 100 };

const keywordArbitrary = fc
  .string({ unit: fc.constantFrom(...'aiIİı \\.+*?()|[]{}^$-"😀'), maxLength: 60 })
  .filter((text) => keywordTextSchema.safeParse(text).success);

it('gives an RE2 expression that matches each keyword and nothing longer', () => {
  const property = fc.property(keywordArbitrary, (keyword) => {
    const pattern = RE2JS.compile(createExactExpression([keyword, 'other']));
    const query = cleanKeyword(keyword).toLowerCase();
    expect([query, `x${query}`, `${query}x`].map((text) => pattern.test(text))).toEqual([
      true,
      false,
      false,
    ]);
  });
  fc.assert(property, OPTIONS);
});

it('puts every keyword in one batch within the length limit', () => {
  const property = fc.property(
    fc.array(keywordArbitrary, { maxLength: 400, size: 'max' }),
    (keywords) => {
      const batches = batchKeywords(keywords);
      expect(batches.flat()).toEqual(keywords);
      for (const batch of batches) {
        expect(createExactExpression(batch).length).toBeLessThanOrEqual(MAX_EXPRESSION_LENGTH);
      }
    }
  );
  fc.assert(property, { ...OPTIONS, numRuns: 20 });
});

it('fits the keyword with the longest possible pattern', () => {
  const expression = createExactExpression(['I'.repeat(MAX_KEYWORD_LENGTH)]);
  expect(expression.length).toBeLessThanOrEqual(MAX_EXPRESSION_LENGTH);
});

it.each([
  [66, 1],
  [67, 2],
])('starts a new batch only past the limit (last keyword of %i characters)', (length, count) => {
  const keywords = [...Array(20).fill('a'.repeat(200)), 'b'.repeat(length)];
  expect(batchKeywords(keywords)).toHaveLength(count);
});
