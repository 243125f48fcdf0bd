import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { waitUntil } from './waitUntil';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
/** Long enough for Node to start inside the emulated ALSA VM. */
const OUTPUT_TIMEOUT_MS = 120_000;

/** An executable and its arguments. */
export type Command = readonly [string, ...string[]];

export interface TestProcess {
  pid: number | undefined;
  /** Standard output and standard error. */
  outputLines: string[];
  /** Rejects, with the output so far, if the process exits first. */
  waitForLine: (pattern: RegExp) => Promise<RegExpExecArray>;
  /** Resolves to the exit code, or to null if a signal ended the process. */
  waitForExit: () => Promise<number | null>;
  /** Sends `signal` and waits for the exit. */
  kill: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs `filePath` in a single process, so that a signal reaches it. The `tsx` command forks. */
export function createTypeScriptCommand(filePath: string): Command {
  return [process.execPath, '--require', 'tsx/cjs', filePath];
}

/** Starts `command` in the repository's root directory. */
export function startProcess(command: Command, onLine?: (line: string) => void): TestProcess {
  const [executable, ...args] = command;
  const child = spawn(executable, args, { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'pipe', 'pipe'] });
  const outputLines: string[] = [];
  let hasExited = false;

  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.on('error', (error) => outputLines.push(error.message));
  const exitPromise = new Promise<number | null>((resolve) => {
    child.on('close', (exitCode) => {
      process.off('exit', killChild);
      hasExited = true;
      resolve(exitCode);
    });
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      outputLines.push(line);
      onLine?.(line);
    });
  }

  function findLine(pattern: RegExp): RegExpExecArray | null | undefined {
    const match = outputLines.map((line) => pattern.exec(line)).find(Boolean);
    if (!match && hasExited) {
      throw new Error(`${executable} exited without ${pattern}:\n${outputLines.join('\n')}`);
    }
    return match;
  }

  return {
    pid: child.pid,
    outputLines,
    waitForLine: (pattern) => waitUntil(() => findLine(pattern), OUTPUT_TIMEOUT_MS),
    waitForExit: () => exitPromise,
    kill(signal = 'SIGTERM') {
      child.kill(signal);
      return exitPromise;
    },
  };
}
