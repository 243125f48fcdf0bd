import type { EndpointKind } from '@/src/connection/Endpoint';
import type { MidiTransport } from '@/src/connection/MidiTransport';
import type { Database } from '@/src/storage/Database';
import type { SyncFolder } from '@/src/sync/SyncFolder';
import type { Unsubscribe } from '@/src/utils/listenerSet';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface AppLifecycle {
  /** `listener` runs when the app enters or leaves the foreground. */
  onActiveChange: (listener: (isActive: boolean) => void) => Unsubscribe;
}

export interface NetworkMonitor {
  /** `listener` runs when the device joins a network or changes to another. */
  onNetworkAvailable: (listener: () => void) => Unsubscribe;
}

/** A file whose size is known before its content is read. */
export interface ReadableFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileExchange {
  /** Shows the system's file picker. Returns null if the user cancels. */
  pickFile: () => Promise<ReadableFile | null>;
  /** Opens the file URL that another app passed to Cuelight. */
  openFile: (url: string) => Promise<ReadableFile>;
  /** Offers `text` as the JSON file `fileName` in the system's share sheet. */
  shareFile: (fileName: string, text: string) => Promise<void>;
}

/** What the app needs from the device. Each entry point builds one and passes it to `App`. */
export interface Services {
  openDatabase: (fileName: string) => Promise<Database>;
  keyValueStorage: KeyValueStorage;
  createUuid: () => string;
  transports: Record<EndpointKind, MidiTransport>;
  syncDirectory: SyncFolder;
  fileExchange: FileExchange;
  appLifecycle: AppLifecycle;
  networkMonitor: NetworkMonitor;
  /** Sets the appearance of system UI, such as the share sheet. `unspecified` follows the device. */
  setNativeColorScheme: (scheme: 'dark' | 'light' | 'unspecified') => void;
  openSystemSettings: () => Promise<void>;
}
