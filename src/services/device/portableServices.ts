import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Services } from '@/src/services/Services';

import { appLifecycle } from './appLifecycle';

type PortableServices = Pick<
  Services,
  'openDatabase' | 'keyValueStorage' | 'createUuid' | 'appLifecycle'
>;

/** The services whose libraries support every platform, so every entry point can use them. */
export const portableServices: PortableServices = {
  openDatabase: openDatabaseAsync,
  keyValueStorage: AsyncStorage,
  createUuid: randomUUID,
  appLifecycle,
};
