import type { ReactElement } from 'react';

import { formatPairingCode } from '@/protocol/randomValues';

import type { PairingRequest } from '../../src/server/pairingRequests';
import { DeviceIcon } from '../components/DeviceIcon';
import { RowText } from '../components/RowText';
import type { SendCommand } from '../useBridgeConnection';

interface PairingRequestCardProps {
  request: PairingRequest;
  sendCommand: SendCommand;
}

export function PairingRequestCard({
  request,
  sendCommand,
}: PairingRequestCardProps): ReactElement {
  const title = `“${request.clientName}” wants to connect`;

  function answerRequest(isAllowed: boolean): void {
    sendCommand({ type: 'answerPairingRequest', requestId: request.id, isAllowed });
  }

  return (
    <div className="card banner row padded pairing-request" role="group" aria-label={title}>
      <DeviceIcon deviceName={request.clientName} isActive />
      <RowText title={title}>
        Allow it if it shows <code>{formatPairingCode(request.pairingCode)}</code>
      </RowText>
      <div className="actions">
        <button className="pill" onClick={() => answerRequest(false)}>
          Deny
        </button>
        <button className="pill primary" onClick={() => answerRequest(true)}>
          Allow
        </button>
      </div>
    </div>
  );
}
