import { z } from 'zod/v3';

import { defineCallable } from '~/contracts/callable';
import { AppError } from '~/contracts/errors';

const logError = jest.fn();
jest.doMock('firebase-functions/logger', () => ({ error: logError }));
const { createCallable } = jest.requireActual('./createCallable');

const AUTH = { uid: 'user' };

const contract = defineCallable({
  name: 'echo',
  input: z.object({ text: z.string().trim() }),
  output: z.object({ text: z.string() }),
  progress: z.number(),
  timeoutMs: 1500,
});

function callWith(handleCall, data = { text: 'value' }, response = undefined) {
  return createCallable(contract, { maxCallsPerMinute: 1 }, handleCall).run(
    { auth: AUTH, data },
    response
  );
}

it('passes the parsed input to the handler', async () => {
  const result = await callWith(async (input) => input, { text: ' value ', unknownField: 1 });

  expect(result).toEqual({ text: 'value' });
});

it('names the invalid field and not its value', async () => {
  await expect(callWith(jest.fn(), { text: ['secret'] })).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'Invalid echo input at: text.',
  });
});

it('streams progress to the caller', async () => {
  const sendChunk = jest.fn().mockResolvedValue(true);

  await callWith(async (_, { sendProgress }) => sendProgress(3), undefined, { sendChunk });

  expect(sendChunk).toHaveBeenCalledWith(3);
});

it('handles the rejection of a chunk that the caller no longer reads', async () => {
  const write = Promise.reject(new Error('write EPIPE'));
  const catchSpy = jest.spyOn(write, 'catch');

  await callWith(async (_, { sendProgress }) => sendProgress(3), undefined, {
    sendChunk: () => write,
  });

  expect(catchSpy).toHaveBeenCalled();
});

it('returns the code of an AppError in the details', async () => {
  const error = new AppError('noAccess', 'The property is not readable.');

  await expect(callWith(() => Promise.reject(error))).rejects.toMatchObject({
    details: { code: 'noAccess' },
  });
});

it('neither returns nor logs the message of an unexpected error', async () => {
  const error = new TypeError('Cannot fetch\n    at https://shop.example/?token=secret');

  const httpsError = await callWith(() => Promise.reject(error)).catch((thrown) => thrown);

  expect(httpsError.toJSON()).toEqual({
    status: 'INTERNAL',
    message: 'echo failed.',
    details: { code: 'internal' },
  });
  expect(logError.mock.calls).toEqual([
    [
      'echo threw an unexpected TypeError.',
      { frames: expect.arrayContaining([expect.stringContaining(__filename)]) },
    ],
  ]);
  expect(JSON.stringify(logError.mock.calls)).not.toMatch(/shop\.example|secret/);
});
