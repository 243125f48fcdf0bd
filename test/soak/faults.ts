import { setTimeout as sleep } from 'node:timers/promises';

import { HEARTBEAT_TIMEOUT_MS } from '@/protocol/constants';

import type { Performer } from './performer';
import type { SeededRandom } from './seededRandom';
import { MOMENTARY_CHANNEL } from './soakProject';
import type { SoakSystem } from './soakSystem';

/** After a silence of this length, both ends have given up the socket. */
const DEAD_LINK_MS = HEARTBEAT_TIMEOUT_MS + 500;

export interface FaultContext extends SoakSystem {
  performer: Performer;
  random: SeededRandom;
  /** Plays a few actions, spread over `durationMs`. */
  playDuring: (durationMs: number) => Promise<void>;
}

/** Breaks the system while the performer plays, and resolves once the cause is gone. */
export type Fault = (context: FaultContext) => Promise<void>;

async function dropConnection({ proxy, random, playDuring }: FaultContext): Promise<void> {
  proxy.drop();
  await playDuring(random.getInteger(0, 50));
}

async function resetConnection({ proxy, random, playDuring }: FaultContext): Promise<void> {
  proxy.reset();
  await playDuring(random.getInteger(0, 50));
}

async function stallBriefly({ proxy, random, playDuring }: FaultContext): Promise<void> {
  proxy.stall();
  await playDuring(random.getInteger(10, 400));
  proxy.resume();
}

/** Loses messages that the app has already handed to its socket. */
export async function stallThenDrop({ proxy, random, playDuring }: FaultContext): Promise<void> {
  proxy.stall();
  await playDuring(random.getInteger(10, 200));
  proxy.drop();
  proxy.resume();
}

/** Delivers the delayed frames after the heartbeat timeout, when none may reach the output. */
async function stallPastTimeout({ proxy, checker, playDuring }: FaultContext): Promise<void> {
  proxy.stall();
  await playDuring(DEAD_LINK_MS);
  // The app cannot reach the bridge, which must have released the buttons itself.
  checker.checkReleased(({ channel }) => channel !== MOMENTARY_CHANNEL);
  checker.expireMessages();
  proxy.resume();
}

/** Interrupts handshakes, and the missed releases that follow them. */
async function resetRepeatedly({
  proxy,
  connection,
  random,
  playDuring,
}: FaultContext): Promise<void> {
  for (let resetCount = random.getInteger(2, 5); resetCount > 0; resetCount -= 1) {
    proxy.reset();
    await playDuring(5);
    connection.networkMonitor.emitNetworkAvailable();
    await sleep(random.getInteger(0, 8));
  }
}

async function restartBridge({ bridge, random, playDuring }: FaultContext): Promise<void> {
  const { port } = bridge;
  await Promise.all([bridge.shutDown(), playDuring(random.getInteger(10, 200))]);
  await bridge.restart();
  if (bridge.port !== port) throw new Error(`port ${port} was taken while the bridge restarted`);
}

async function unplugOutput({ bridge, playDuring }: FaultContext): Promise<void> {
  await Promise.all([bridge.setOutputAvailable(false), playDuring(100)]);
  await playDuring(50);
  await bridge.setOutputAvailable(true);
}

async function backgroundApp({ connection, performer, random }: FaultContext): Promise<void> {
  connection.appLifecycle.setActive(false);
  performer.abandonTouches();
  await sleep(random.getInteger(0, 150));
  connection.appLifecycle.setActive(true);
}

/** The system freezes the socket before the app's releases have left the device. */
async function suspendApp({ proxy, connection, performer }: FaultContext): Promise<void> {
  proxy.stall();
  connection.appLifecycle.setActive(false);
  performer.abandonTouches();
  await sleep(DEAD_LINK_MS);
  proxy.drop();
  proxy.resume();
  connection.appLifecycle.setActive(true);
}

async function reconnectManually({
  connection,
  connectBridge,
  playDuring,
}: FaultContext): Promise<void> {
  connection.connectionStore.getState().disconnectEndpoint();
  await playDuring(20);
  connectBridge();
}

export const FAULTS: readonly Fault[] = [
  dropConnection,
  resetConnection,
  stallBriefly,
  stallThenDrop,
  stallPastTimeout,
  resetRepeatedly,
  restartBridge,
  unplugOutput,
  backgroundApp,
  suspendApp,
  reconnectManually,
];
