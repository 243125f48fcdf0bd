/** An mDNS label has 63 bytes, and a name conflict appends a suffix such as " (12)". */
const MAX_NAME_BYTES = 56;

/** Turns the host name "Stage-MacBook.local" into "Stage MacBook". */
export function formatBridgeName(hostName: string): string {
  const name = hostName.replace(/\..*/, '').replaceAll('-', ' ');
  // `encodeInto` stops before the first character that does not fit.
  const { read } = new TextEncoder().encodeInto(name, new Uint8Array(MAX_NAME_BYTES));
  return name.slice(0, read).trim() || 'Cuelight Bridge';
}
