import { FirebaseError } from 'firebase/app';

import { checkSslContract } from '~/contracts/ssl';
import { readAuditHistory } from '~/lib/audit/auditRunStore';
import { runAudit } from '~/lib/audit/runAudit';
import { createSite } from '~/lib/sites/siteStore';
import { sleep } from '~/lib/time/sleep';
import { addCleanup } from '~/tests/support/cleanups';
import { replaceFunctions } from '~/tests/support/replaceFunctions';
import { createTestRuntime } from '~/tests/support/testRuntime';

import { createBackend } from './backend';

const DOMAIN = 'shop.example';
const EVENT_STREAM_HEADERS = { 'content-type': 'text/event-stream' };

const FAILURES = [
  ['drops the connection', (response) => response.destroy()],
  ['is replaced by an error page', (response) => response.writeHead(503).end('Unavailable')],
  [
    'dies after its first bytes',
    (response) =>
      response.writeHead(200, EVENT_STREAM_HEADERS).write(': ping\n\n', () => response.destroy()),
  ],
  [
    'ends without a result',
    (response) => response.writeHead(200, EVENT_STREAM_HEADERS).end(': ping\n\n'),
  ],
];

describe.each(FAILURES)('a function that %s', (_name, handleResponse) => {
  it('fails a plain call as serverUnreachable', async () => {
    const runtime = await createTestRuntime();
    await replaceFunctions(runtime, handleResponse);
    await expect(runtime.backend.call(checkSslContract, { domain: DOMAIN })).rejects.toMatchObject({
      code: 'serverUnreachable',
    });
  });

  it('fails a streamed call as serverUnreachable', async () => {
    const runtime = await createTestRuntime();
    const site = await createSite(runtime, { domain: DOMAIN, displayName: null });
    await replaceFunctions(runtime, handleResponse);
    expect(await runAudit(runtime, { site })).toEqual({
      status: 'failed',
      errorCode: 'serverUnreachable',
    });
  });
});

it('keeps the cached result when a function dies, and stores the result of the retry', async () => {
  const runtime = await createTestRuntime();
  const site = await createSite(runtime, { domain: DOMAIN, displayName: null });
  const countRuns = async () => (await readAuditHistory(runtime.database, site.id)).scores.length;
  await runAudit(runtime, { site });

  const restoreFunctions = await replaceFunctions(runtime, (response) => response.destroy());
  await runAudit(runtime, { site });
  expect(await countRuns()).toBe(1);

  restoreFunctions();
  expect(await runAudit(runtime, { site })).toEqual({ status: 'idle' });
  expect(await countRuns()).toBe(2);
});

describe('a call that waits behind an unanswered one', () => {
  const SHORT_TIMEOUT_MS = 50;

  async function setUpFullQueue() {
    const runtime = await createTestRuntime();
    await runtime.backend.ensureUser();
    await replaceFunctions(runtime, () => undefined);
    const firebase = { ...runtime.firebase, maxConcurrentCallCount: 1 };
    const backend = createBackend(firebase, runtime.network);
    const controller = new AbortController();
    backend
      .call(checkSslContract, { domain: DOMAIN }, { signal: controller.signal })
      .catch(() => undefined);
    addCleanup(() => controller.abort());
    return backend;
  }

  it('does not time out before it is sent', async () => {
    const backend = await setUpFullQueue();
    const contract = { ...checkSslContract, timeoutMs: SHORT_TIMEOUT_MS };
    const outcome = backend.call(contract, { domain: DOMAIN }).catch(({ code }) => code);
    const pending = sleep(3 * SHORT_TIMEOUT_MS).then(() => 'pending');
    expect(await Promise.race([outcome, pending])).toBe('pending');
  });

  it('is cancelled at once', async () => {
    const backend = await setUpFullQueue();
    const controller = new AbortController();
    const result = backend.call(
      checkSslContract,
      { domain: DOMAIN },
      { signal: controller.signal }
    );
    controller.abort();
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('a refused token refresh', () => {
  async function setUpRefusedUser(authErrorCode) {
    const runtime = await createTestRuntime();
    const user = await runtime.backend.ensureUser();
    jest.spyOn(user, 'getIdToken').mockRejectedValue(new FirebaseError(authErrorCode, 'Refused.'));
    const checkSsl = () => runtime.backend.call(checkSslContract, { domain: DOMAIN });
    return { auth: runtime.firebase.auth, user, checkSsl };
  }

  it('replaces a user whose session ended, without failing the calls', async () => {
    const { auth, user, checkSsl } = await setUpRefusedUser('auth/invalid-refresh-token');
    const results = await Promise.all([checkSsl(), checkSsl()]);
    expect(results).toMatchObject([{ reachable: true }, { reachable: true }]);
    expect(auth.currentUser.uid).not.toBe(user.uid);
  });

  it('keeps the user when only the network failed', async () => {
    const { auth, user, checkSsl } = await setUpRefusedUser('auth/network-request-failed');
    await expect(checkSsl()).rejects.toMatchObject({ code: 'serverUnreachable' });
    expect(auth.currentUser).toBe(user);
  });
});
