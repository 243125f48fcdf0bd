import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '@/src/services/Services';

// A backup restored to a second iPad must not clone the pairing: the bridge would take the two
// for one client, and each connection would replace the other.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain or the Android keystore. */
export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(escapeKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(escapeKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(escapeKey(key), OPTIONS),
};

/** SecureStore rejects a key with anything but letters, digits, ".", "-" and "_". */
function escapeKey(key: string): string {
  return key.replace(/[^a-zA-Z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}
