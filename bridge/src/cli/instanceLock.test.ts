import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { acquireInstanceLock, publishWindowUrl } from './instanceLock';
import { startTestBridge } from '../../test/startTestBridge';

let configDirectory: string;

beforeEach(async () => {
  configDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-lock-test-'));
});
afterEach(() => rm(configDirectory, { recursive: true }));

test('a launch waits for the window of a bridge that is still starting', async () => {
  const bridge = await startTestBridge();
  await acquireInstanceLock(configDirectory);

  const secondLaunch = acquireInstanceLock(configDirectory);
  await publishWindowUrl(configDirectory, bridge.windowUrl);

  expect(await secondLaunch.finally(bridge.stop)).toBe(bridge.windowUrl);
});

test('a lock is taken over when its process id belongs to another program', async () => {
  await writeFile(
    path.join(configDirectory, 'instance.json'),
    JSON.stringify({ pid: process.pid }),
  );

  expect(await acquireInstanceLock(configDirectory)).toBeNull();
});
