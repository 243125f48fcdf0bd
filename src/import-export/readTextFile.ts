import type { ReadableFile } from '@/src/services/Services';

import { ImportError, TextEncodingError } from './ImportError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Throws an `ImportError` that names the limit if `sizeBytes` is above `maxBytes`. */
export function checkFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes <= maxBytes) return;
  throw new ImportError(`This file is larger than the ${maxBytes / BYTES_PER_MEGABYTE} MB limit.`);
}

/** Reads `file` as UTF-8, without its byte-order mark. A file above `maxBytes` is never read. */
export async function readTextFile(file: ReadableFile, maxBytes: number): Promise<string> {
  checkFileSize(file.sizeBytes, maxBytes);
  const bytes = await file.readBytes().catch((cause: unknown) => {
    throw new ImportError('This file couldn’t be read. Save it to this device and try again.', {
      cause,
    });
  });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new TextEncodingError('This file isn’t UTF-8 text. Save it as UTF-8 and try again.', {
      cause,
    });
  }
}
