import { createSite, deleteSite } from '~/lib/sites/siteStore';
import { createLocalRuntime } from '~/tests/support/localRuntime';

import { addKeywords, deleteKeyword, listKeywords, restoreKeyword } from './keywordStore';

let runtime, site;
const listTexts = async () =>
  (await listKeywords(runtime.database, site.id)).map(({ text }) => text);

beforeEach(async () => {
  runtime = await createLocalRuntime();
  site = await createSite(runtime, { domain: 'shop.example', displayName: null });
});

it('skips texts that match a tracked keyword or an earlier text', async () => {
  await addKeywords(runtime, site.id, ['ışık']);

  const { duplicates } = await addKeywords(runtime, site.id, ['IŞIK', ' Blue  Mug', 'blue mug']);

  expect(duplicates).toEqual(['IŞIK', 'blue mug']);
  expect(await listTexts()).toEqual(['ışık', 'Blue Mug']);
});

it('stores digits, quotes and JSON as text', async () => {
  const texts = ['007', '1e3', 'null', '{"a":1}', "'); DROP TABLE keywords; --"];

  await addKeywords(runtime, site.id, texts);

  expect(await listTexts()).toEqual(texts);
});

it('adds nothing when one text is too long', async () => {
  await expect(addKeywords(runtime, site.id, ['mug', 'a'.repeat(201)])).rejects.toMatchObject({
    code: 'invalidInput',
  });

  expect(await listTexts()).toEqual([]);
});

it('adds a list once when it is submitted twice at the same time', async () => {
  await Promise.all([1, 2].map(() => addKeywords(runtime, site.id, ['mug', 'vase'])));

  expect(await listTexts()).toEqual(['mug', 'vase']);
});

it('adds nothing when the write is interrupted before its sync changes are recorded', async () => {
  await runtime.database.runTransaction((transaction) =>
    transaction.run(`CREATE TRIGGER interrupt BEFORE INSERT ON pending_changes
                     BEGIN SELECT RAISE(ABORT, 'interrupted'); END`)
  );

  await expect(addKeywords(runtime, site.id, ['mug', 'vase'])).rejects.toThrow('interrupted');

  expect(await listTexts()).toEqual([]);
});

it('refuses a list for a site that was deleted meanwhile', async () => {
  await deleteSite(runtime, site.id);

  await expect(addKeywords(runtime, site.id, ['mug'])).rejects.toMatchObject({
    code: 'recordNotFound',
  });
});

it('adds 2,000 keywords with as many statements as one', async () => {
  async function countWrites(texts: string[]) {
    let writeCount = 0;
    const runTransaction = (execute) =>
      runtime.database.runTransaction((transaction) =>
        execute({
          ...transaction,
          run: (...parameters) => (writeCount++, transaction.run(...parameters)),
        })
      );
    await addKeywords({ ...runtime, database: { runTransaction } }, site.id, texts);
    return writeCount;
  }

  expect(await countWrites(Array.from({ length: 2000 }, (_, index) => `mug ${index}`))).toBe(
    await countWrites(['vase'])
  );
});

it('restores a deleted keyword at its old index', async () => {
  const { added } = await addKeywords(runtime, site.id, ['mug', 'vase']);
  await deleteKeyword(runtime, added[0].id);

  await restoreKeyword(runtime, added[0], 2);

  expect(await listTexts()).toEqual(['mug', 'vase']);
});

it('restores nothing when the keyword was added again meanwhile', async () => {
  const { added } = await addKeywords(runtime, site.id, ['mug']);
  await deleteKeyword(runtime, added[0].id);
  await addKeywords(runtime, site.id, ['MUG']);

  await restoreKeyword(runtime, added[0], 1);

  expect(await listTexts()).toEqual(['MUG']);
});
