import { router } from 'expo-router';

import type { FileExchange, ReadableFile } from '@/src/services/Services';

/**
 * Picks with the browser's file chooser and shares by download. A file that is dropped on the
 * window arrives as if another app had opened it.
 */
export function createPreviewFileExchange(): FileExchange {
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', openDroppedFile);
  return { pickFile, openFile, shareFile };
}

function openDroppedFile(event: DragEvent): void {
  const file = event.dataTransfer?.files[0];
  if (!file) return;
  event.preventDefault();
  router.navigate({ pathname: '/import', params: { url: URL.createObjectURL(file) } });
}

function createReadableFile(name: string, blob: Blob): ReadableFile {
  return {
    name,
    sizeBytes: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
  };
}

function pickFile(): Promise<ReadableFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createReadableFile(file.name, file) : null);
    });
    input.click();
  });
}

async function openFile(url: string): Promise<ReadableFile> {
  if (new URL(url, location.href).origin !== location.origin) {
    throw new Error(`url must have the origin ${location.origin}, got ${url}`);
  }
  const response = await fetch(url);
  return createReadableFile('Shared file', await response.blob());
}

async function shareFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
