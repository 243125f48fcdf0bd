import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/src/services/Services';

export function createNetworkMonitor(): NetworkMonitor {
  // This must precede every other NetInfo call, or iOS polls a Google server for reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onNetworkAvailable(listener) {
      // NetInfo also reports the state on subscription and on each change of signal strength.
      let previousKey: string | null = null;
      return NetInfo.addEventListener((state) => {
        const key = getNetworkKey(state);
        const hasChanged = previousKey !== null && key !== previousKey;
        previousKey = key;
        if (hasChanged && state.isConnected) listener();
      });
    },
  };
}

function getNetworkKey({ type, isConnected, isInternetReachable, details }: NetInfoState): string {
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : null;
  return JSON.stringify([type, isConnected, isInternetReachable === true, ipAddress]);
}
