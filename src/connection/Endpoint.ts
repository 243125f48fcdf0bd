export type EndpointKind = 'wifiBridge' | 'usb';

/** A bridge or a USB destination that the app has connected to. */
export interface Endpoint {
  readonly id: string;
  readonly kind: EndpointKind;
  readonly name: string;
  readonly host: string | null;
  readonly port: number | null;
  readonly lastConnectedAt: string;
  readonly autoReconnect: boolean;
}
