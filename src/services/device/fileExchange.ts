import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange, ReadableFile } from '@/src/services/Services';

export const fileExchange: FileExchange = { pickFile, openFile, shareFile };

async function pickFile(): Promise<ReadableFile | null> {
  // There is no type filter, since providers disagree on the MIME types of JSON and CSV. A copy in
  // the cache would read the whole file before its size is checked.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  // An Android content URI need not end in the file's name.
  return { ...(await openFile(asset.uri)), name: asset.name };
}

async function openFile(url: string): Promise<ReadableFile> {
  const file = new File(url);
  if (!file.exists) throw new Error(`No readable file exists at ${url}`);
  return { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

async function shareFile(fileName: string, text: string): Promise<void> {
  // `new File(directory, name)` leaves "[", "]" and "^" unescaped, and Android rejects that URI.
  const file = new File(Paths.cache.uri + encodeURIComponent(fileName));
  // The file stays until the OS clears the cache: a receiving app can read it after the sheet closes.
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json' });
}
