import { type Command, createTypeScriptCommand, startProcess } from './childProcess';
import { createDevConfigDirectory, removeDevConfigDirectory } from '../dev/devConfigDirectory';
import { LOOPBACK_HOST } from '../src/network/addresses';

export const PRINTING_BRIDGE_COMMAND = createTypeScriptCommand('bridge/test/printingBridgeMain.ts');

const PRINTED_MESSAGE = /^MIDI out: (.+?) {2}/;

export interface BridgeProcess {
  readonly port: number;
  /** Changes on every restart. */
  readonly windowUrl: string;
  configDirectory: string;
  /** What the printing output has received, such as "B2 40 7F". It is kept across restarts. */
  outputMessages: string[];
  /** Sends `signal` (default SIGKILL) and resolves to the exit code. */
  kill: (signal?: NodeJS.Signals) => Promise<number | null>;
  waitForExit: () => Promise<number | null>;
  /** Kills the process if it is running, and starts it on the same port with the same config. */
  restart: () => Promise<void>;
  /** Ends the process and deletes its config. */
  stop: () => Promise<void>;
}

/** The options that keep a bridge on loopback and away from the user's config and browser. */
export function createBridgeArguments(configDirectory: string, port = 0): string[] {
  return [
    `--host=${LOOPBACK_HOST}`,
    `--port=${port}`,
    `--config-directory=${configDirectory}`,
    '--no-open',
  ];
}

/** Starts a bridge as a child process, on 127.0.0.1 and paired with the dev credentials. */
export async function startBridgeProcess(
  command: Command = PRINTING_BRIDGE_COMMAND,
): Promise<BridgeProcess> {
  const configDirectory = await createDevConfigDirectory();
  const outputMessages: string[] = [];

  function recordPrintedMessage(line: string): void {
    const hexBytes = PRINTED_MESSAGE.exec(line)?.[1];
    if (hexBytes) outputMessages.push(hexBytes);
  }

  async function launchProcess(requestedPort: number) {
    const args = createBridgeArguments(configDirectory, requestedPort);
    const child = startProcess([...command, ...args], recordPrintedMessage);
    const [, port] = await child.waitForLine(/running on port (\d+)/);
    const [windowUrl] = await child.waitForLine(/http:\S+/);
    return { child, port: Number(port), windowUrl };
  }

  let instance = await launchProcess(0);

  return {
    get port() {
      return instance.port;
    },
    get windowUrl() {
      return instance.windowUrl;
    },
    configDirectory,
    outputMessages,
    kill: (signal = 'SIGKILL') => instance.child.kill(signal),
    waitForExit: () => instance.child.waitForExit(),
    async restart() {
      await instance.child.kill('SIGKILL');
      instance = await launchProcess(instance.port);
    },
    async stop() {
      await instance.child.kill();
      await removeDevConfigDirectory(configDirectory);
    },
  };
}
