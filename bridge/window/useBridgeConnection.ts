import { useEffect, useRef, useState } from 'react';

import { CLOSE_CODES } from '@/protocol/constants';

import type { WindowCommand, WindowState } from '../src/window/windowMessages';

const RECONNECT_DELAY_MS = 1000;

export type SendCommand = (command: WindowCommand) => void;

interface BridgeConnection {
  /** `quit` is a shutdown that the bridge announced; `lost` is any other closed socket. */
  state: WindowState | 'connecting' | 'quit' | 'lost';
  sendCommand: SendCommand;
}

export function useBridgeConnection(): BridgeConnection {
  const [state, setState] = useState<BridgeConnection['state']>('connecting');
  const socketRef = useRef<WebSocket>(null);

  useEffect(() => {
    let reconnectTimer: number | undefined;
    let isMounted = true;

    function connectSocket(): void {
      const socket = new WebSocket(`ws://${location.host}${location.pathname}`);
      socketRef.current = socket;
      socket.onmessage = (event: MessageEvent<string>) => {
        setState(JSON.parse(event.data) as WindowState);
      };
      socket.onclose = ({ code }) => {
        if (!isMounted) return;
        const hasQuit = code === CLOSE_CODES.goingAway;
        setState(hasQuit ? 'quit' : 'lost');
        // The bridge may still be running: a browser can drop the socket when the computer sleeps.
        if (!hasQuit) reconnectTimer = window.setTimeout(connectSocket, RECONNECT_DELAY_MS);
      };
    }

    connectSocket();
    return () => {
      isMounted = false;
      window.clearTimeout(reconnectTimer);
      socketRef.current?.close();
    };
  }, []);

  return { state, sendCommand: (command) => socketRef.current?.send(JSON.stringify(command)) };
}
