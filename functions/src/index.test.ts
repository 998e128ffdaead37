import exportedFunctions from './index';

const MAX_RATE_LIMIT = 2000;

// `oauthCallback` is a plain HTTPS function.
const callables = Object.entries(exportedFunctions).filter(([, handler]) => 'run' in handler);

function getErrorCode(callable, request) {
  return callable.run(request).catch((error) => error.details.code);
}

it('exports no function but the OAuth callback outside createCallable', () => {
  const otherNames = Object.keys(exportedFunctions).filter(
    (name) => !('run' in exportedFunctions[name])
  );

  expect(otherNames).toEqual(['oauthCallback']);
});

describe.each(callables)('%s', (_, callable) => {
  it('refuses a signed-out caller', async () => {
    expect(await getErrorCode(callable, { data: {} })).toBe('unauthenticated');
  });

  it.each([[null], ['text'], [[]]])('refuses the input %j', async (data) => {
    expect(await getErrorCode(callable, { auth: { uid: 'input' }, data })).toBe('invalidInput');
  });

  it('refuses a caller past its rate limit', async () => {
    const request = { auth: { uid: 'rate' }, data: null };

    // Twice the limit passes it even when a new window begins partway.
    let code = 'invalidInput';
    for (
      let callCount = 0;
      code === 'invalidInput' && callCount < 2 * MAX_RATE_LIMIT;
      callCount++
    ) {
      code = await getErrorCode(callable, request);
    }

    expect(code).toBe('rateLimited');
  });
});
