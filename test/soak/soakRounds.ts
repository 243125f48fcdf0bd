import { setTimeout as sleep } from 'node:timers/promises';

import type { MidiTransport } from '@/src/connection/MidiTransport';
import { getAddressKey } from '@/src/midi/messages';

import type { Fault, FaultContext } from './faults';
import type { Violation } from './outputChecker';
import { createPerformer } from './performer';
import { createSeededRandom } from './seededRandom';
import { startSoakSystem } from './soakSystem';

/** Longer than every timer of the session: a cue's note, its delayed send and the throttle. */
const IDLE_DURATION_MS = 120;
/** The usual time until the app sees that its socket was closed. */
const FAULT_DETECTION_MS = 10;

interface SoakOptions {
  /** Selects the actions and the lengths of the faults. Timing still differs between runs. */
  seed: string;
  actionCount: number;
  /** Each round takes the next of these. */
  faults: readonly Fault[];
  transport: MidiTransport;
}

export interface RoundResult {
  faultName: string;
  violations: Violation[];
}

export interface SoakResult {
  rounds: RoundResult[];
  outputMessageCount: number;
}

/**
 * Plays rounds of actions, with one fault in each. The output is checked before and after every
 * fault, because the bridge's own releases and the next press of a button both hide a stuck note.
 */
export async function runSoakRounds({
  seed,
  actionCount,
  faults,
  transport,
}: SoakOptions): Promise<SoakResult> {
  const system = await startSoakSystem(transport);
  const random = createSeededRandom(`faults:${seed}`);
  const performer = createPerformer(system, createSeededRandom(`actions:${seed}`));
  const context: FaultContext = {
    ...system,
    performer,
    random,
    playDuring: (durationMs) => playActions(random.getInteger(5, 60), durationMs),
  };
  const rounds: RoundResult[] = [];
  let remainingActionCount = actionCount;

  async function playActions(count: number, durationMs: number): Promise<void> {
    const startTime = performance.now();
    for (let actionNumber = 1; actionNumber <= count; actionNumber += 1) {
      if (remainingActionCount > 0) performer.playAction();
      remainingActionCount -= 1;
      const waitMs = startTime + (durationMs * actionNumber) / count - performance.now();
      if (waitMs > 0) await sleep(waitMs);
    }
  }

  async function playRound(injectFault: Fault): Promise<RoundResult> {
    const previousViolationCount = system.checker.violations.length;
    await playActions(random.getInteger(50, 200), 100);
    await checkIdleSystem(context);

    await playActions(random.getInteger(20, 100), 50);
    await injectFault(context);
    await sleep(FAULT_DETECTION_MS);
    // The other rounds wait for the reconnect timer.
    if (random.getFraction() < 0.8) system.connection.networkMonitor.emitNetworkAvailable();
    if (random.getFraction() < 0.5) await context.playDuring(50);
    await checkIdleSystem(context);
    return {
      faultName: injectFault.name,
      violations: system.checker.violations.slice(previousViolationCount),
    };
  }

  try {
    system.connectBridge();
    await system.drainLink();
    while (remainingActionCount > 0) {
      for (const fault of faults) {
        if (remainingActionCount > 0) rounds.push(await playRound(fault));
      }
    }
    return { rounds, outputMessageCount: system.bridge.outputMessages.length };
  } finally {
    await system.stop();
  }
}

/** With no finger down, only a latched toggle on the screen or a raised fader may hold a note. */
async function checkIdleSystem(system: FaultContext): Promise<void> {
  system.performer.liftFingers();
  await sleep(IDLE_DURATION_MS);
  await system.drainLink();

  const state = system.getPerformState();
  const sustainingControls = system.projectStore.getState().content.controls.filter(({ id }) => {
    const value = system.savedDeviceState.controlStates.get(id)?.value ?? 0;
    return value > 0 || state.getControlState(id).latched;
  });
  const sustainedKeys = new Set(sustainingControls.map(getAddressKey));
  system.checker.checkReleased((address) => sustainedKeys.has(getAddressKey(address)));
  system.checker.checkDelivered();
}
