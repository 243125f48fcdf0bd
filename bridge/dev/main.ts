// `npm run dev -w bridge` runs the dev bridge without the app's preview.
import { DEFAULT_BRIDGE_PORT } from '@/protocol/constants';

import { startDevBridge } from './startDevBridge';
import { stopOnExit } from '../src/cli/stopOnExit';
import { LOOPBACK_HOST } from '../src/network/addresses';

async function main(): Promise<void> {
  const { port, windowUrl, stop } = await startDevBridge({ port: DEFAULT_BRIDGE_PORT });
  stopOnExit(stop);
  console.log(`Dev bridge: ${LOOPBACK_HOST}:${port}\nWindow:     ${windowUrl}`);
}

void main();
