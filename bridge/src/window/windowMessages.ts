import type { ConfigProblem } from '../config/configFile';
import type { OutputState } from '../output/outputState';
import type { ActivityState } from '../server/activityLog';
import type { PairingRequest } from '../server/pairingRequests';

/** A paired client, without its secret. */
export interface DeviceSummary {
  id: string;
  name: string;
  isConnected: boolean;
  lastConnectedTime: number;
}

export interface CoreState {
  bridgeName: string;
  output: OutputState;
  pairingRequests: PairingRequest[];
  devices: DeviceSummary[];
  activity: ActivityState;
  configProblem: ConfigProblem | null;
}

export interface NetworkState {
  addresses: string[];
  port: number;
  isLoopbackOnly: boolean;
  hasAdvertisingFailed: boolean;
}

/** Everything that the window shows. The bridge sends all of it after each change. */
export interface WindowState extends CoreState {
  network: NetworkState;
}

export type CoreCommand =
  | { type: 'answerPairingRequest'; requestId: string; isAllowed: boolean }
  | { type: 'removeDevice'; clientId: string }
  | { type: 'selectOutput'; outputName: string };

/** A message from the window to the bridge. */
export type WindowCommand = CoreCommand | { type: 'quit' };
