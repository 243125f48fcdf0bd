import { createTestCueSend } from '@/test/factories';

import { listCueSends, splitCueSends } from './cueSends';

const programSend = createTestCueSend({ number: 11 });
const delayedSend = { ...createTestCueSend({ type: 'cc', number: 69, value: 2 }), delayMs: 100 };

test('listCueSends lists programSend first, without a delay', () => {
  expect(listCueSends({ programSend, delayedSends: [delayedSend] })).toEqual([
    { ...programSend, delayMs: 0 },
    delayedSend,
  ]);
});

test('splitCueSends stores a first send without a delay as programSend', () => {
  expect(splitCueSends([{ ...programSend, delayMs: 0 }, delayedSend])).toEqual({
    programSend,
    delayedSends: [delayedSend],
  });
});

test('splitCueSends keeps the delay of a first send', () => {
  expect(splitCueSends([delayedSend])).toEqual({ programSend: null, delayedSends: [delayedSend] });
});
