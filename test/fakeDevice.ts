import type { AppLifecycle, KeyValueStorage, NetworkMonitor } from '@/src/services/Services';
import { createListenerSet } from '@/src/utils/listenerSet';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createFakeAppLifecycle(): AppLifecycle & {
  setActive: (isActive: boolean) => void;
} {
  const listeners = createListenerSet<boolean>();
  return { onActiveChange: listeners.subscribe, setActive: listeners.emit };
}

export function createFakeNetworkMonitor(): NetworkMonitor & { emitNetworkAvailable: () => void } {
  const listeners = createListenerSet();
  return { onNetworkAvailable: listeners.subscribe, emitNetworkAvailable: listeners.emit };
}
