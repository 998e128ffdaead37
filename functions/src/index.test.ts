// A rate limiter's window must not end during a test.
jest.spyOn(Date, 'now').mockReturnValue(0);
const exportedFunctions = jest.requireActual('./index');

/** The highest `maxCallsPerMinute` of any callable. */
const MAX_RATE_LIMIT = 3600;

const isCallable = ([, handler]) => 'run' in handler;
const entries = Object.entries(exportedFunctions);

function getError(callable, request) {
  return callable.run(request).catch((error) => error);
}

it('exports no function but the OAuth callback outside createCallable', () => {
  const otherNames = entries.filter((entry) => !isCallable(entry)).map(([name]) => name);

  expect(otherNames).toEqual(['oauthCallback']);
});

describe.each(entries.filter(isCallable))('%s', (name, callable) => {
  it('refuses a signed-out caller', async () => {
    expect(await getError(callable, { data: {} })).toMatchObject({
      code: 'unauthenticated',
      details: { code: 'unauthenticated' },
    });
  });

  // Only deleteAccount has no field to leave out.
  const badInputs = [null, 'text', [], ...(name === 'deleteAccount' ? [] : [{}])];
  it.each(badInputs.map((data) => [data]))('refuses the input %j', async (data) => {
    expect(await getError(callable, { auth: { uid: 'input' }, data })).toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(`Invalid ${name} input at:`),
      details: { code: 'invalidInput' },
    });
  });

  it('refuses a caller past its rate limit', async () => {
    let error;
    for (let callCount = 0; callCount <= MAX_RATE_LIMIT; callCount++) {
      error = await getError(callable, { auth: { uid: 'rate' }, data: null });
      if (error.code !== 'invalid-argument') break;
    }

    expect(error).toMatchObject({ code: 'resource-exhausted', details: { code: 'rateLimited' } });
  });
});
