import type { FileExchange, ReadableFile } from '@/src/services/Services';

export interface FakeFileExchange extends FileExchange {
  /** What the app has passed to the share sheet, oldest first. */
  sharedFiles: { name: string; text: string }[];
  /** Makes the next `pickFile` return `file`. Without this call, the user cancels the picker. */
  setPickedFile: (file: ReadableFile) => void;
  /** Makes `openFile(url)` return `file`. */
  setFileAtUrl: (url: string, file: ReadableFile) => void;
}

export function createTestFile(name: string, content: string | Uint8Array): ReadableFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeFileExchange(): FakeFileExchange {
  const sharedFiles: FakeFileExchange['sharedFiles'] = [];
  const pickedFiles: ReadableFile[] = [];
  const filesByUrl = new Map<string, ReadableFile>();

  return {
    sharedFiles,
    setPickedFile: (file) => void pickedFiles.push(file),
    setFileAtUrl: (url, file) => void filesByUrl.set(url, file),
    pickFile: async () => pickedFiles.shift() ?? null,
    shareFile: async (name, text) => void sharedFiles.push({ name, text }),
    async openFile(url) {
      const file = filesByUrl.get(url);
      if (!file) throw new Error(`no file at url ${url}`);
      return file;
    },
  };
}
