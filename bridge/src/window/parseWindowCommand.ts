import { boolean, object, string } from 'yup';

import { type MessageSchemas, parseTypedJson } from '@/protocol/parseTypedJson';

import type { WindowCommand } from './windowMessages';

const COMMAND_SCHEMAS: MessageSchemas<WindowCommand> = {
  answerPairingRequest: object({ requestId: string().required(), isAllowed: boolean().required() }),
  removeDevice: object({ clientId: string().required() }),
  selectOutput: object({ outputName: string().required() }),
  quit: object(),
};

export function parseWindowCommand(text: string): WindowCommand | null {
  return parseTypedJson<WindowCommand>(text, COMMAND_SCHEMAS);
}
