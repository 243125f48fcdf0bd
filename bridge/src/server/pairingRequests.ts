import { randomUUID } from 'node:crypto';

export interface PairingRequest {
  id: string;
  clientId: string;
  clientName: string;
  pairingCode: string;
  remoteAddress: string;
}

type AnswerListener = (isAllowed: boolean) => void;

/** The requests that wait for Allow or Deny in the window. */
export interface PairingRequests {
  /** Returns the id of the new request. */
  addRequest: (fields: Omit<PairingRequest, 'id'>, onAnswer: AnswerListener) => string;
  removeRequest: (requestId: string) => void;
  /** Does nothing if the request has expired or was cancelled. */
  answerRequest: (requestId: string, isAllowed: boolean) => void;
  denyClientRequest: (clientId: string, remoteAddress: string) => void;
  listRequests: () => PairingRequest[];
}

export function createPairingRequests(onChange: () => void): PairingRequests {
  const entries = new Map<string, { request: PairingRequest; onAnswer: AnswerListener }>();

  function removeRequest(requestId: string): void {
    if (entries.delete(requestId)) onChange();
  }

  function answerRequest(requestId: string, isAllowed: boolean): void {
    const entry = entries.get(requestId);
    removeRequest(requestId);
    entry?.onAnswer(isAllowed);
  }

  return {
    addRequest(fields, onAnswer) {
      const id = randomUUID();
      entries.set(id, { request: { id, ...fields }, onAnswer });
      onChange();
      return id;
    },
    removeRequest,
    answerRequest,
    denyClientRequest(clientId, remoteAddress) {
      for (const { request } of entries.values()) {
        const isMatch = request.clientId === clientId && request.remoteAddress === remoteAddress;
        if (isMatch) answerRequest(request.id, false);
      }
    },
    listRequests: () => [...entries.values()].map(({ request }) => request),
  };
}
