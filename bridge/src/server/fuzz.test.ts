import fc from 'fast-check';

import { DEV_CLIENT_ID } from '@/dev/credentials';

import { createBridgeFixture } from '../../test/bridgeFixture';
import { connectClient, connectReadyClient } from '../../test/testClient';

const SEED = 21950;
/** The permitted frames, written independently of the codec. A Program Change drops its padding. */
const VALID_FRAME = /^(?:[89B].(?: [0-7].){2}$|C. [0-7].(?= 00$))/;

const startBridge = createBridgeFixture();

const binaryFrameArbitrary = fc.oneof(
  fc.uint8Array({ minLength: 3, maxLength: 3 }),
  fc.uint8Array({ minLength: 2, maxLength: 2 }).map((bytes) => Uint8Array.of(...bytes, 0)),
  fc.uint8Array({ maxLength: 8 }),
);

/** Returns an arbitrary that gives either `validValue` or any JSON value. */
function createFieldArbitrary(validValue: unknown): fc.Arbitrary<unknown> {
  return fc.oneof(fc.constant(validValue), fc.jsonValue({ maxDepth: 2 }));
}

const addressArbitrary = fc.record({
  msgType: createFieldArbitrary('note'),
  channel: createFieldArbitrary(1),
  number: createFieldArbitrary(60),
});

const textFrameArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json({ maxDepth: 3 }),
  fc
    .record({
      type: fc.constantFrom('pairRequest', 'authenticate', 'momentaryAddresses', '__proto__'),
      clientId: createFieldArbitrary(DEV_CLIENT_ID),
      clientName: createFieldArbitrary('Keys iPad'),
      clientNonce: createFieldArbitrary('aaaa'),
      pairingCode: createFieldArbitrary('482193'),
      signature: createFieldArbitrary('ab'.repeat(32)),
      addresses: fc.oneof(fc.array(addressArbitrary), fc.jsonValue({ maxDepth: 2 })),
    })
    .map((message) => JSON.stringify(message)),
);

function listValidMessages(frames: Uint8Array[]): string[] {
  return frames.flatMap((frame) => {
    const hexBytes = Buffer.from(frame).toString('hex').toUpperCase().match(/../g) ?? [];
    return VALID_FRAME.exec(hexBytes.join(' '))?.[0] ?? [];
  });
}

test('of 5,000 random binary frames, exactly the valid ones reach the output', async () => {
  const bridge = await startBridge();
  const client = await connectReadyClient(bridge.port);
  const frames = fc.sample(binaryFrameArbitrary, { seed: SEED, numRuns: 5000 });

  frames.forEach(client.sendFrame);
  await client.waitForRoundTrip();

  expect(bridge.outputMessages.length).toBeGreaterThan(100);
  expect(bridge.outputMessages).toEqual(listValidMessages(frames));
});

test('a ready client keeps playing after 1,000 random text frames', async () => {
  const bridge = await startBridge();
  const client = await connectReadyClient(bridge.port);

  for (const text of fc.sample(textFrameArbitrary, { seed: SEED, numRuns: 1000 })) {
    client.webSocket.send(text);
  }
  client.sendFrame('B2 40 7F');
  await client.waitForRoundTrip();

  expect(bridge.outputMessages).toEqual(['B2 40 7F']);
});

test('random frames never authenticate a socket', async () => {
  const bridge = await startBridge();
  const frameListArbitrary = fc.array(
    fc.oneof(
      { arbitrary: textFrameArbitrary, weight: 4 },
      { arbitrary: binaryFrameArbitrary, weight: 1 },
    ),
    { maxLength: 4 },
  );

  for (const frames of fc.sample(frameListArbitrary, { seed: SEED, numRuns: 200 })) {
    const client = await connectClient(bridge.port);
    frames.forEach((frame) => client.webSocket.send(frame));
    client.sendFrame('B2 40 7F');
    await client.waitForCloseCode();
  }

  expect(bridge.outputMessages).toEqual([]);
});

test('a text frame that is not UTF-8 is closed with 1007', async () => {
  const client = await connectReadyClient((await startBridge()).port);

  client.webSocket.send(Uint8Array.of(0xff, 0xfe), { binary: false });

  expect(await client.waitForCloseCode()).toBe(1007);
});
