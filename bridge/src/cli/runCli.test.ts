import { startProcess } from '../../test/childProcess';
import {
  type BridgeProcess,
  createBridgeArguments,
  PRINTING_BRIDGE_COMMAND,
  startBridgeProcess,
} from '../../test/startBridgeProcess';
import { connectReadyClient, holdNoteButton } from '../../test/testClient';

let bridge: BridgeProcess;

beforeEach(async () => {
  bridge = await startBridgeProcess();
});
afterEach(() => bridge.stop());

test.each(['SIGINT', 'SIGTERM', 'SIGHUP'] as const)('%s releases a held button', async (signal) => {
  await holdNoteButton(await connectReadyClient(bridge.port));

  await bridge.kill(signal);

  expect(bridge.outputMessages).toEqual(['90 3C 7F', '80 3C 00']);
});

test('a second launch exits with the address of the running window', async () => {
  const args = createBridgeArguments(bridge.configDirectory);

  const secondLaunch = startProcess([...PRINTING_BRIDGE_COMMAND, ...args]);

  expect(await secondLaunch.waitForExit()).toBe(0);
  expect(secondLaunch.outputLines).toEqual([
    `Cuelight Bridge is already running. Its window is at ${bridge.windowUrl}`,
    'To start it with other options, quit it first.',
  ]);
});

test('the lock of a killed bridge does not block the next launch', async () => {
  await bridge.kill('SIGKILL');

  await bridge.restart();

  const client = await connectReadyClient(bridge.port);
  expect(await client.waitForMessage('outputStatus')).toMatchObject({ isAvailable: true });
});
