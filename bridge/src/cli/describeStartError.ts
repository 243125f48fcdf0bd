import { getErrorMessage } from '@/src/utils/errors';

import { getErrorCode } from '../errorCode';

function getAdvice(error: unknown): string {
  switch (getErrorCode(error)) {
    case 'EADDRNOTAVAIL':
      return 'This computer doesn’t have that address. Leave out --host to use every network.';
    case 'ERR_PARSE_ARGS_UNEXPECTED_POSITIONAL':
      return 'Put a name with spaces in quotes, and with npm put -- first: npm run bridge -- --midi-output "My Synth"';
    default:
      return 'Run it with --help to see its options.';
  }
}

/** Returns what the terminal shows when the bridge fails to start. */
export function describeStartError(error: unknown): string {
  return `Cuelight Bridge could not start: ${getErrorMessage(error)}\n${getAdvice(error)}`;
}
