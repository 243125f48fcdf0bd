import { DEV_SECRET } from '@/dev/credentials';

import { createBridgeFixture } from '../test/bridgeFixture';
import { connectClient, connectReadyClient } from '../test/testClient';

const startBridge = createBridgeFixture();

test('a bridge listens on a free port when its own is taken', async () => {
  const firstBridge = await startBridge();

  const secondBridge = await startBridge({ port: firstBridge.port, bridgeName: 'Second' });

  const client = await connectClient(secondBridge.port);
  expect(client.messages).toMatchObject([{ bridgeName: 'Second' }]);
});

test('the selected output survives a restart', async () => {
  const bridge = await startBridge();
  bridge.runCommand({ type: 'selectOutput', outputName: 'Synth' });

  await bridge.restart(0);

  expect(bridge.getState().output.selectedName).toBe('Synth');
});

test('the window’s state contains no secret', async () => {
  const bridge = await startBridge();

  await connectReadyClient(bridge.port);

  expect(JSON.stringify(bridge.getState())).not.toContain(DEV_SECRET);
});
