import type { Database } from '@/src/storage/Database';
import { createEndpointRepository } from '@/src/storage/endpointRepository';
import { migrateDatabase } from '@/src/storage/migrateDatabase';

import { createDevBridgeEndpoint } from './devBridge';

/** Migrates `database` and saves the dev bridge as the last endpoint. */
export async function seedPairedBridge(database: Database, port?: number | null): Promise<void> {
  await migrateDatabase(database);
  await createEndpointRepository((runTask) => runTask(database)).saveEndpoint({
    ...createDevBridgeEndpoint(port),
    lastConnectedAt: new Date().toISOString(),
    autoReconnect: true,
  });
}
