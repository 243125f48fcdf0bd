export type EndpointKind = 'wifiBridge' | 'usb';

/** What identifies and locates a bridge or a USB destination. Only a bridge has an address. */
export interface EndpointInfo {
  readonly id: string;
  readonly kind: EndpointKind;
  readonly name: string;
  readonly host: string | null;
  readonly port: number | null;
}

/** A bridge or a USB destination that the app has connected to. */
export interface Endpoint extends EndpointInfo {
  readonly lastConnectedAt: string;
  readonly autoReconnect: boolean;
}

/** The id of a bridge at a typed address, until the bridge has reported its own. */
export const UNIDENTIFIED_BRIDGE_ID = 'unidentified-bridge';
