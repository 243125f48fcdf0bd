import type { ProblemText } from '../src/ProblemText';
import type { NetworkState } from '../src/window/windowMessages';

export function describeNetworkProblem(network: NetworkState): ProblemText | null {
  if (network.addresses.length === 0) {
    return {
      title: 'This computer isn’t on a network',
      advice: 'Join the same Wi-Fi as your tablet or phone. It doesn’t need internet access.',
    };
  }
  if (network.hasAdvertisingFailed) {
    return {
      title: 'Devices may not find this computer by themselves',
      advice: 'In Cuelight, open Connection, tap “Enter an address” and type the address above.',
    };
  }
  return null;
}
