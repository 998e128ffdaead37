import fc from 'fast-check';

import { applyChanges } from './applyChanges';
import { createCompetitorChange, createKeywordChange } from './changes';

const DOCUMENT_ID = 'sites/a';
const addKeyword = (text: string) => createKeywordChange({ siteId: 'a', text, createdAtMs: 1 });
const addCompetitor = (domain: string) =>
  createCompetitorChange({ siteId: 'a', domain, createdAtMs: 1 });

const changesArbitrary = fc.uniqueArray(
  fc
    .tuple(
      fc.constantFrom(
        ...['isi', 'ısı', 'ISI', 'Isi', 'mug', 'Mug'].map(addKeyword),
        ...['a.example', 'b.example'].map(addCompetitor)
      ),
      fc.boolean()
    )
    .map(([change, isRemoval]) => (isRemoval ? { ...change, value: null } : change)),
  { selector: ({ key }) => key }
);

it('gives the same document when the changes are applied twice', () => {
  const property = fc.property(changesArbitrary, changesArbitrary, (earlierChanges, changes) => {
    const once = applyChanges(
      DOCUMENT_ID,
      applyChanges(DOCUMENT_ID, null, earlierChanges),
      changes
    );

    expect(applyChanges(DOCUMENT_ID, once, changes)).toEqual(once);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('takes the new spelling of a keyword that was deleted and typed again', () => {
  const document = applyChanges(DOCUMENT_ID, null, [addKeyword('blue mug')]);

  expect(applyChanges(DOCUMENT_ID, document, [addKeyword('Blue Mug')])).toMatchObject({
    keywords: [{ text: 'Blue Mug' }],
  });
});

it('never revives a tombstone', () => {
  const tombstone = { deleted: true, revision: 3 } as const;

  expect(applyChanges(DOCUMENT_ID, tombstone, [addKeyword('mug')])).toEqual(tombstone);
});
