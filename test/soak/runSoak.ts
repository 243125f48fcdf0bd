// Usage: npm run test:soak [-- --seed TEXT --actions COUNT]
import { parseArgs } from 'node:util';

import { getErrorMessage } from '@/src/utils/errors';
import { formatCount } from '@/src/utils/text';

import { createNodeWifiTransport } from '../nodeWifiTransport';
import { FAULTS } from './faults';
import { VIOLATION_KINDS } from './outputChecker';
import { runSoakRounds, type SoakResult } from './soakRounds';

const MAX_ACTION_COUNT = 10_000_000;
const BASE_TIMEOUT_MS = 60_000;
/** About three times the usual duration of an action, including its share of the faults. */
const TIMEOUT_PER_ACTION_MS = 15;
const MAX_PRINTED_VIOLATION_COUNT = 20;

function parseOptions(): { seed: string; actionCount: number } {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      actions: { type: 'string', default: '100000' },
    },
  });
  const actionCount = Number(values.actions);
  if (!Number.isInteger(actionCount) || actionCount < 1 || actionCount > MAX_ACTION_COUNT) {
    throw new RangeError(
      `--actions must be an integer from 1 to ${MAX_ACTION_COUNT}, got "${values.actions}"`,
    );
  }
  return { seed: values.seed, actionCount };
}

function printResult({ rounds, outputMessageCount }: SoakResult): void {
  console.log(
    `${formatCount(rounds.length, 'fault')} and ${formatCount(outputMessageCount, 'output message')} in ${Math.round(process.uptime())} s`,
  );
  const violations = rounds.flatMap(({ faultName, violations }, roundIndex) =>
    violations.map((violation) => ({ roundIndex, faultName, ...violation })),
  );
  for (const kind of VIOLATION_KINDS) {
    console.log(`${kind}: ${violations.filter((violation) => violation.kind === kind).length}`);
  }
  if (violations.length > 0) console.table(violations.slice(0, MAX_PRINTED_VIOLATION_COUNT));
}

function exitWithError(error: unknown): never {
  console.error(`Soak failed: ${getErrorMessage(error)}`);
  process.exit(1);
}

async function main(): Promise<void> {
  const { seed, actionCount } = parseOptions();
  const timeoutMs = BASE_TIMEOUT_MS + actionCount * TIMEOUT_PER_ACTION_MS;
  setTimeout(() => exitWithError(`not finished within ${timeoutMs} ms`), timeoutMs).unref();

  console.log(`Playing ${formatCount(actionCount, 'action')} with seed ${seed}…`);
  const result = await runSoakRounds({
    seed,
    actionCount,
    faults: FAULTS,
    transport: createNodeWifiTransport(),
  });
  printResult(result);
  if (result.rounds.some(({ violations }) => violations.length > 0)) process.exitCode = 1;
}

main().catch(exitWithError);
