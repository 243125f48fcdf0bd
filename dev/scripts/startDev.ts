// `npm run dev`: the real bridge and the app's preview on loopback, already paired.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';

import { startDevBridge } from '@/bridge/dev/startDevBridge';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV, REPOSITORY_ROOT } from './expoCli';

// The browser stores the preview's data by origin, so its port stays the same while it is free.
const PREFERRED_PREVIEW_PORT = 8081;
/** One above the production bridge's port, so both can run at once. */
const PREFERRED_BRIDGE_PORT = 21951;

async function main(): Promise<void> {
  const bridge = await startDevBridge({ port: PREFERRED_BRIDGE_PORT });
  const previewPort = await getPort({ host: '127.0.0.1', port: PREFERRED_PREVIEW_PORT });
  const expoArguments = ['start', 'dev', '--localhost', '--port', String(previewPort)];
  const preview = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: REPOSITORY_ROOT,
    env: { ...OFFLINE_EXPO_ENV, EXPO_PUBLIC_BRIDGE_PORT: String(bridge.port) },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => preview.kill());
  }

  console.log(`
  App preview     http://127.0.0.1:${previewPort}
  Bridge          ws://127.0.0.1:${bridge.port}
  Bridge window   ${bridge.windowUrl}

  Press Ctrl-C to stop.
`);

  await once(preview, 'exit');
  await bridge.stop();
  process.exitCode = preview.killed ? 0 : 1;
}

void main();
