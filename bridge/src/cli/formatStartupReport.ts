import { describeConfigProblem } from '../config/describeConfigProblem';
import { describeOutputProblem, listOutputNames } from '../output/outputState';
import type { ProblemText } from '../ProblemText';
import type { Bridge } from '../startBridge';

function describePortProblem(requestedPort: number, port: number): ProblemText | null {
  if (requestedPort === 0 || requestedPort === port) return null;
  return {
    title: `Port ${requestedPort} isn’t free`,
    advice: `If you type the address into Cuelight or set up a firewall, use port ${port}.`,
  };
}

/** Returns what the terminal shows once the bridge is listening. */
export function formatStartupReport(bridge: Bridge, requestedPort: number): string {
  const { network, output, configProblem } = bridge.getState();
  const addresses = network.addresses.map((address) => `${address}:${network.port}`);
  const problems = [
    describePortProblem(requestedPort, network.port),
    configProblem && describeConfigProblem(configProblem),
    describeOutputProblem(output),
  ].filter((problem) => problem !== null);

  const lines = [
    `Cuelight Bridge is running on port ${network.port}. Press Ctrl-C to quit.`,
    `  Address:     ${addresses.join(', ') || 'no network'}`,
    `  MIDI output: ${output.selectedName}`,
    `  Window:      ${bridge.windowUrl}`,
    ...problems.map(({ title, advice }) => `\n${title}. ${advice}`),
  ];
  if (output.status === 'unplugged') {
    const quotedNames = listOutputNames(output).map((name) => `"${name}"`);
    lines.push(`Available outputs: ${quotedNames.join(', ') || 'none'}`);
  }
  return lines.join('\n');
}
