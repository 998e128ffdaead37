import { createRateLimiter } from './rateLimiter';

it('allows maxCallsPerMinute calls and refuses the next', () => {
  const tryAcquire = createRateLimiter(2, () => 0);

  expect([tryAcquire('a'), tryAcquire('a'), tryAcquire('a')]).toEqual([true, true, false]);
});

it('counts each user separately', () => {
  const tryAcquire = createRateLimiter(1, () => 0);
  tryAcquire('a');

  expect(tryAcquire('b')).toBe(true);
});

it.each([
  [59_999, false],
  [60_000, true],
])('answers a user at the limit after %i ms with %s', (elapsedMs, expected) => {
  let timeMs = 0;
  const tryAcquire = createRateLimiter(1, () => timeMs);
  tryAcquire('a');

  timeMs = elapsedMs;

  expect(tryAcquire('a')).toBe(expected);
});
