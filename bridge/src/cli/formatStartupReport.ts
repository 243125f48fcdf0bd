import { describeConfigProblem } from '../config/describeConfigProblem';
import { describeOutputProblem } from '../output/outputState';
import type { WindowState } from '../window/windowMessages';

/** Returns what the terminal shows once the bridge is listening. */
export function formatStartupReport(state: WindowState, windowUrl: string): string {
  const { network, output, configProblem } = state;
  const addresses = network.addresses.map((address) => `${address}:${network.port}`);
  const problems = [
    describeOutputProblem(output),
    configProblem && describeConfigProblem(configProblem),
  ].filter((problem) => problem !== null);

  return [
    `Cuelight Bridge is running on port ${network.port}. Press Ctrl-C to quit.`,
    `  Address:     ${addresses.join(', ') || 'no network'}`,
    `  MIDI output: ${output.selectedName}`,
    `  Window:      ${windowUrl}`,
    ...problems.map(({ title, advice }) => `\n${title}. ${advice}`),
  ].join('\n');
}
