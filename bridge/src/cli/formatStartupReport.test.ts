import { formatStartupReport } from './formatStartupReport';
import { createBridgeFixture } from '../../test/bridgeFixture';
import { createFakeMidiSystem } from '../../test/fakeMidiSystem';

const startBridge = createBridgeFixture();

test('the report says that the requested port was taken', async () => {
  const { port } = await startBridge();

  const bridge = await startBridge({ port });

  expect(formatStartupReport(bridge, port)).toContain(`Port ${port} isn’t free.`);
});

test('the report has no port problem for port 0', async () => {
  const bridge = await startBridge();

  expect(formatStartupReport(bridge, 0)).not.toContain('isn’t free');
});

test('the report lists the outputs after a mistyped output name', async () => {
  const midiSystem = createFakeMidiSystem();
  midiSystem.plugDevice('Synth');

  const bridge = await startBridge({ midiSystem, midiOutputName: 'Sinth' });

  expect(formatStartupReport(bridge, 0)).toContain('Available outputs: "Cuelight", "Synth"');
});
