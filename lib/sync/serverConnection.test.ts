import { openServerConnection } from './serverConnection';

const TIMEOUT_MS = 1000;

function openConnection(storeSnapshot = async () => undefined) {
  let listener;
  const server = {
    listen: (newListener) => ((listener = newListener), () => undefined),
    updateDocument: jest.fn(),
  };
  const connection = openServerConnection({
    server,
    timeoutMs: TIMEOUT_MS,
    storeSnapshot,
    onChange: jest.fn(),
  });
  return { connection, listener };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is not ready until the first server snapshot is stored', async () => {
  const { connection, listener } = openConnection();
  listener.onSnapshot([]);
  expect(connection.isReady()).toBe(false);

  await jest.advanceTimersByTimeAsync(0);

  expect(connection.isReady()).toBe(true);
});

it('fails when no server snapshot arrives in time', () => {
  const { connection } = openConnection();

  jest.advanceTimersByTime(TIMEOUT_MS);

  expect(connection.assertOpen).toThrow(expect.objectContaining({ code: 'serverUnreachable' }));
});

it('fails when a disconnect lasts', () => {
  const { connection, listener } = openConnection();
  listener.onSnapshot([]);

  listener.onDisconnect();
  jest.advanceTimersByTime(TIMEOUT_MS);

  expect(connection.assertOpen).toThrow(expect.objectContaining({ code: 'serverUnreachable' }));
});

it('stays open over a short disconnect', () => {
  const { connection, listener } = openConnection();

  listener.onDisconnect();
  listener.onSnapshot([]);
  jest.advanceTimersByTime(TIMEOUT_MS);

  expect(connection.assertOpen).not.toThrow();
});

it('fails when a snapshot cannot be stored, so that it is fetched again', async () => {
  const { connection, listener } = openConnection(() =>
    Promise.reject(new Error('The disk is full.'))
  );

  listener.onSnapshot([]);
  await jest.advanceTimersByTimeAsync(0);

  expect(connection.assertOpen).toThrow('The disk is full.');
});
