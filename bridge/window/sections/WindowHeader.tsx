import { Fragment, type ReactElement, useState } from 'react';

import { formatCount } from '@/src/utils/text';

import type { WindowState } from '../../src/window/windowMessages';
import { ConfirmDialog } from '../components/ConfirmDialog';
import type { SendCommand } from '../useBridgeConnection';

interface WindowHeaderProps {
  state: WindowState;
  sendCommand: SendCommand;
}

function getWarningLabel({ output, network }: WindowState): string | null {
  if (output.status !== 'open') return 'No output';
  return network.addresses.length === 0 ? 'No network' : null;
}

export function WindowHeader({ state, sendCommand }: WindowHeaderProps): ReactElement {
  const [isConfirmingQuit, setIsConfirmingQuit] = useState(false);
  const { addresses, port, isLoopbackOnly } = state.network;
  const connectedCount = state.devices.filter((device) => device.isConnected).length;
  const warningLabel = getWarningLabel(state);

  function quitBridge(): void {
    sendCommand({ type: 'quit' });
  }

  return (
    <header>
      <div className="row-text">
        <h1>Cuelight Bridge</h1>
        <p className="subhead muted">
          {state.bridgeName}
          {addresses.map((address) => (
            <Fragment key={address}>
              {' · '}
              <span className="address">{`${address}:${port}`}</span>
            </Fragment>
          ))}
          {isLoopbackOnly && ' (local only)'}
        </p>
      </div>
      <div className="actions">
        <span className="pill" role="status">
          <span className={warningLabel ? 'dot warning' : 'dot success'} />
          {warningLabel ?? 'Ready'}
        </span>
        <button
          className="pill"
          onClick={connectedCount > 0 ? () => setIsConfirmingQuit(true) : quitBridge}
        >
          Quit
        </button>
      </div>
      {isConfirmingQuit && (
        <ConfirmDialog
          title="Quit Cuelight Bridge?"
          message={`${formatCount(connectedCount, 'connected device')} will stop sending MIDI to this computer.`}
          confirmLabel="Quit"
          onConfirm={quitBridge}
          onClose={() => setIsConfirmingQuit(false)}
        />
      )}
    </header>
  );
}
