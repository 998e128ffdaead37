import { AppError } from '~/contracts/errors';

import {
  createRequestQueue,
  MAX_CONCURRENT_REQUEST_COUNT,
  MAX_CONSECUTIVE_FAILURE_COUNT,
} from './requestQueue';

const REQUEST_COUNT = 40;

/** `getErrorCode` gives the failure of the request at an index, or null for a success. */
async function runRequests(getErrorCode) {
  const enqueue = createRequestQueue();
  const sendRequest = jest.fn(async (index) => {
    const errorCode = getErrorCode(index);
    if (errorCode) throw new AppError(errorCode, 'The request failed.');
  });
  const results = await Promise.allSettled(
    Array.from({ length: REQUEST_COUNT }, (_, index) => enqueue(() => sendRequest(index)))
  );
  return { results, sentCount: sendRequest.mock.calls.length };
}

it.each(['timeout', 'providerUnavailable'])(
  'fails the queued requests with %s, unsent, during an outage',
  async (errorCode) => {
    const { results, sentCount } = await runRequests(() => errorCode);
    expect(sentCount).toBeLessThan(MAX_CONSECUTIVE_FAILURE_COUNT + MAX_CONCURRENT_REQUEST_COUNT);
    expect(results.map(({ reason }) => reason.code)).toEqual(Array(REQUEST_COUNT).fill(errorCode));
  }
);

it('sends every request while some succeed between the timeouts', async () => {
  const { sentCount } = await runRequests((index) => (index % 3 === 0 ? null : 'timeout'));
  expect(sentCount).toBe(REQUEST_COUNT);
});

it('sends every request after failures that concern one property', async () => {
  expect((await runRequests(() => 'noAccess')).sentCount).toBe(REQUEST_COUNT);
});
