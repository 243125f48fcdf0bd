import type { ReactElement } from 'react';

export function StoppedScreen({ hasQuit }: { hasQuit: boolean }): ReactElement {
  return (
    <div className="stopped-screen" role="alert">
      <div className="app-icon" />
      <h1>{hasQuit ? 'Cuelight Bridge has quit' : 'Cuelight Bridge isn’t responding'}</h1>
      <p className="muted">
        You can close this page. Start Cuelight Bridge again and your devices will reconnect by
        themselves.
      </p>
    </div>
  );
}
