import { startTestBridge, type TestBridge, type TestBridgeOptions } from './startTestBridge';

/**
 * Returns a function that starts a bridge for the current Jest test. Sockets are real, but the
 * clock advances only through `jest.advanceTimersByTime`, so a slow machine causes no timeout.
 */
export function createBridgeFixture(): (options?: TestBridgeOptions) => Promise<TestBridge> {
  const bridges: TestBridge[] = [];

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  });
  afterEach(async () => {
    const stopPromises = bridges.splice(0).map((bridge) => bridge.stop());
    // Expires the close timeout of any socket whose client has stopped reading.
    jest.runOnlyPendingTimers();
    await Promise.all(stopPromises);
    jest.useRealTimers();
  });

  return async (options) => {
    const bridge = await startTestBridge(options);
    bridges.push(bridge);
    return bridge;
  };
}
