import type { KeyValueStorage } from '@/src/services/Services';

export const CLIENT_ID_STORAGE_KEY = 'clientId';

export interface CredentialStore {
  /** Returns this device's id, which is created on first use. */
  getClientId: () => Promise<string>;
  getSecret: (bridgeId: string) => Promise<string | null>;
  saveSecret: (bridgeId: string, secret: string) => Promise<void>;
  deleteSecret: (bridgeId: string) => Promise<void>;
}

export function getSecretStorageKey(bridgeId: string): string {
  return `bridgeSecret.${bridgeId}`;
}

export function createCredentialStore(
  secureStorage: KeyValueStorage,
  createUuid: () => string,
): CredentialStore {
  return {
    async getClientId() {
      const savedClientId = await secureStorage.getItem(CLIENT_ID_STORAGE_KEY);
      if (savedClientId !== null) return savedClientId;
      const clientId = createUuid();
      await secureStorage.setItem(CLIENT_ID_STORAGE_KEY, clientId);
      return clientId;
    },
    getSecret: (bridgeId) => secureStorage.getItem(getSecretStorageKey(bridgeId)),
    saveSecret: (bridgeId, secret) => secureStorage.setItem(getSecretStorageKey(bridgeId), secret),
    deleteSecret: (bridgeId) => secureStorage.removeItem(getSecretStorageKey(bridgeId)),
  };
}
