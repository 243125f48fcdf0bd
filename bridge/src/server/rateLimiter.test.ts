import { createRateLimiter } from './rateLimiter';

test('tryAcquire refuses events over the limit until the next second starts', () => {
  const rateLimiter = createRateLimiter(2);

  const results = [0, 1, 999, 1000].map((timeMs) => rateLimiter.tryAcquire(timeMs));

  expect(results).toEqual([true, true, false, true]);
});
