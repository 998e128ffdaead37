import { runWithDeadline } from './runWithDeadline';

const waitForever = () => new Promise(() => undefined);

it('rejects with timeout when the operation outlasts timeoutMs', async () => {
  await expect(runWithDeadline(waitForever, { timeoutMs: 5 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('rejects with cancelled when the signal aborts', async () => {
  const controller = new AbortController();
  const result = runWithDeadline(waitForever, { timeoutMs: 60_000, signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});
