import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

afterEach(() => jest.clearAllMocks());

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('app state %p reports isActive %p', (state, expectedIsActive) => {
  const listener = jest.fn();
  appLifecycle.onActiveChange(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0];

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});
