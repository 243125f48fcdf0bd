import { array, boolean, mixed, number, object, string } from 'yup';

import type { MidiAddress } from '@/src/midi/messages';
import { CHANNEL_RANGE, DATA_BYTE_RANGE } from '@/src/project/limits';
import { isInRange, type NumberRange } from '@/src/utils/numberRange';

import { type MessageSchemas, parseTypedJson } from './parseTypedJson';

/** Every protocol version keeps these fields, so that the app can always read the version. */
export interface ChallengeMessage {
  type: 'challenge';
  protocolVersion: number;
  bridgeId: string;
  bridgeName: string;
  bridgeNonce: string;
}

export interface PairRequestMessage {
  type: 'pairRequest';
  clientId: string;
  clientName: string;
  pairingCode: string;
}

export interface AuthenticateMessage {
  type: 'authenticate';
  clientId: string;
  clientNonce: string;
  signature: string;
}

/** A text frame from the bridge to the app. */
export type BridgeMessage =
  | ChallengeMessage
  | { type: 'paired'; secret: string }
  | { type: 'ready'; signature: string }
  | { type: 'outputStatus'; outputName: string; isAvailable: boolean };

/** A text frame from the app to the bridge. */
export type ClientMessage =
  | PairRequestMessage
  | AuthenticateMessage
  | { type: 'momentaryAddresses'; addresses: readonly MidiAddress[] };

/** An id or a nonce. It has no colon, which separates the parts of the signed text. */
export const identifierSchema = string()
  .required()
  .matches(/^[\w-]{1,128}$/);

export const secretSchema = string()
  .required()
  .matches(/^[0-9a-f]{64}$/);

const BRIDGE_MESSAGE_SCHEMAS: MessageSchemas<BridgeMessage> = {
  challenge: object({
    protocolVersion: number().required().integer(),
    bridgeId: identifierSchema,
    bridgeName: string().required(),
    bridgeNonce: identifierSchema,
  }),
  paired: object({ secret: secretSchema }),
  ready: object({ signature: string().required() }),
  outputStatus: object({ outputName: string().defined(), isAvailable: boolean().required() }),
};

const CLIENT_MESSAGE_SCHEMAS: MessageSchemas<ClientMessage> = {
  pairRequest: object({
    clientId: identifierSchema,
    clientName: string().defined(),
    pairingCode: string()
      .required()
      .matches(/^\d{6}$/),
  }),
  authenticate: object({
    clientId: identifierSchema,
    clientNonce: identifierSchema,
    signature: string().required(),
  }),
  // This list arrives between the MIDI frames of a cue change, so its items are checked by one
  // predicate: an object schema per item would delay the frames behind it.
  momentaryAddresses: object({ addresses: array(mixed(isMidiAddress).required()).required() }),
};

function isIntegerInRange(value: unknown, range: NumberRange): boolean {
  return typeof value === 'number' && Number.isInteger(value) && isInRange(value, range);
}

function isMidiAddress(value: Partial<MidiAddress>): value is MidiAddress {
  return (
    (value.msgType === 'cc' || value.msgType === 'note') &&
    isIntegerInRange(value.channel, CHANNEL_RANGE) &&
    isIntegerInRange(value.number, DATA_BYTE_RANGE)
  );
}

export function serializeMessage(message: BridgeMessage | ClientMessage): string {
  return JSON.stringify(message);
}

/** Returns null for invalid JSON, an unknown `type` or an invalid field. */
export function parseBridgeMessage(text: string): BridgeMessage | null {
  return parseTypedJson<BridgeMessage>(text, BRIDGE_MESSAGE_SCHEMAS);
}

/** Returns null for invalid JSON, an unknown `type` or an invalid field. */
export function parseClientMessage(text: string): ClientMessage | null {
  return parseTypedJson<ClientMessage>(text, CLIENT_MESSAGE_SCHEMAS);
}
