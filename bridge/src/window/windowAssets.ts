import type { ServerResponse } from 'node:http';

import { getErrorMessage } from '@/src/utils/errors';

/** Resolves to the content of one of the files in `CONTENT_TYPES_BY_FILE_NAME`. */
export type ReadWindowAsset = (fileName: string) => Promise<Uint8Array>;

const CONTENT_TYPES_BY_FILE_NAME = new Map([
  ['index.html', 'text/html; charset=utf-8'],
  ['main.js', 'text/javascript; charset=utf-8'],
  ['styles.css', 'text/css; charset=utf-8'],
  ['bridge-icon.png', 'image/png'],
]);

const SECURITY_HEADERS = {
  'Content-Security-Policy':
    "default-src 'self'; img-src 'self' data:; font-src data:; frame-ancestors 'none'",
  // The URL contains the token.
  'Referrer-Policy': 'no-referrer',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
};

export async function serveWindowAsset(
  response: ServerResponse,
  fileName: string,
  readWindowAsset: ReadWindowAsset,
): Promise<void> {
  const contentType = CONTENT_TYPES_BY_FILE_NAME.get(fileName);
  if (!contentType) {
    response.writeHead(404).end();
    return;
  }
  try {
    const content = await readWindowAsset(fileName);
    response.writeHead(200, { ...SECURITY_HEADERS, 'Content-Type': contentType }).end(content);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(getErrorMessage(error));
  }
}
