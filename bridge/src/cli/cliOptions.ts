import { isIPv4 } from 'node:net';
import { parseArgs } from 'node:util';

import { DEFAULT_BRIDGE_PORT } from '@/protocol/constants';

import { ALL_INTERFACES_HOST, LOOPBACK_HOST } from '../network/addresses';
import { DEFAULT_OUTPUT_NAME } from '../output/outputState';

const MAX_PORT = 65_535;

export const USAGE = `Usage: cuelight-bridge [options]

  --host ADDRESS           IPv4 address to listen on (default: ${ALL_INTERFACES_HOST}, every network).
                           A loopback address is not advertised.
  --port PORT              Port to listen on (default: ${DEFAULT_BRIDGE_PORT}). A free one is used if it is taken.
  --midi-output NAME       MIDI output for this run (default: the one chosen in the window,
                           at first "${DEFAULT_OUTPUT_NAME}").
  --config-directory PATH  Where pairings and settings are kept.
  --no-open                Do not open the window in a browser.
  -h, --help               Show this help.`;

export interface CliOptions {
  host: string;
  port: number;
  midiOutputName: string | undefined;
  configDirectory: string | undefined;
  shouldOpenWindow: boolean;
  shouldShowHelp: boolean;
}

function parseHost(text: string): string {
  if (text === 'localhost') return LOOPBACK_HOST;
  if (!isIPv4(text)) throw new TypeError(`--host must be an IPv4 address, got "${text}"`);
  return text;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new RangeError(`--port must be 0 to ${MAX_PORT}, got "${text}"`);
  }
  return Number(text);
}

/** Throws for an unknown option or an invalid value. */
export function parseCliOptions(args: string[]): CliOptions {
  const { values } = parseArgs({
    args,
    options: {
      host: { type: 'string', default: ALL_INTERFACES_HOST },
      port: { type: 'string', default: String(DEFAULT_BRIDGE_PORT) },
      'midi-output': { type: 'string' },
      'config-directory': { type: 'string' },
      'no-open': { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h', default: false },
    },
  });
  for (const [name, value] of Object.entries(values)) {
    if (value === '') throw new TypeError(`--${name} must not be empty`);
  }
  return {
    host: parseHost(values.host),
    port: parsePort(values.port),
    midiOutputName: values['midi-output'],
    configDirectory: values['config-directory'],
    shouldOpenWindow: !values['no-open'],
    shouldShowHelp: values.help,
  };
}
