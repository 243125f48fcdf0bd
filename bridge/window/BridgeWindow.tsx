import type { ReactElement } from 'react';

import { ProblemRow } from './components/ProblemRow';
import { describeNetworkProblem } from './describeNetworkProblem';
import { ActivitySection } from './sections/ActivitySection';
import { DeviceSection } from './sections/DeviceSection';
import { OutputSection } from './sections/OutputSection';
import { PairingRequestCard } from './sections/PairingRequestCard';
import { StoppedScreen } from './sections/StoppedScreen';
import { WindowHeader } from './sections/WindowHeader';
import { useBridgeConnection } from './useBridgeConnection';
import { describeConfigProblem } from '../src/config/describeConfigProblem';

export function BridgeWindow(): ReactElement | null {
  const { state, sendCommand } = useBridgeConnection();
  if (state === 'connecting') return null;
  if (state === 'quit' || state === 'lost') return <StoppedScreen hasQuit={state === 'quit'} />;

  const problems = [
    describeNetworkProblem(state.network),
    state.configProblem && describeConfigProblem(state.configProblem),
  ].filter((problem) => problem !== null);

  return (
    <>
      <WindowHeader state={state} sendCommand={sendCommand} />
      <div aria-live="polite">
        {state.pairingRequests.map((request) => (
          <PairingRequestCard key={request.id} request={request} sendCommand={sendCommand} />
        ))}
      </div>
      {problems.map((problem) => (
        <div key={problem.title} className="card banner">
          <ProblemRow {...problem} />
        </div>
      ))}
      <OutputSection output={state.output} sendCommand={sendCommand} />
      <DeviceSection
        devices={state.devices}
        bridgeName={state.bridgeName}
        sendCommand={sendCommand}
      />
      <ActivitySection activity={state.activity} />
      <footer className="caption muted">
        Cuelight Bridge keeps running when you close this page. Start it again to come back here.
      </footer>
    </>
  );
}
