import { AppError } from '~/contracts/errors';

import { createTaskStore } from './taskStore';

const waitForAbort = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

it('runs a task once when it is started twice', async () => {
  const tasks = createTaskStore();
  const execute = jest.fn(async () => undefined);
  await Promise.all([tasks.run('audit', execute), tasks.run('audit', execute)]);
  expect(execute).toHaveBeenCalledTimes(1);
});

it('keeps the error code of a failed task', async () => {
  const tasks = createTaskStore();
  await tasks.run('audit', () => Promise.reject(new AppError('timeout', 'Test failure.')));
  expect(tasks.getState('audit')).toEqual({ status: 'failed', errorCode: 'timeout' });
});

it('exposes the progress of a running task', async () => {
  const tasks = createTaskStore();
  let state;
  await tasks.run('audit', async ({ reportProgress }) => {
    reportProgress(3);
    state = tasks.getState('audit');
  });
  expect(state).toEqual({ status: 'running', progress: 3 });
});

it('ends a cancelled task as idle', async () => {
  const tasks = createTaskStore();
  const completion = tasks.run('audit', waitForAbort);
  await Promise.resolve();
  tasks.cancel('audit');
  expect(await completion).toEqual({ status: 'idle' });
});
