import type { Endpoint } from '@/src/connection/Endpoint';

import { selectRows, type Table, upsertRows } from './bulkRows';
import type { EnqueueTask } from './databaseQueue';
import type { EndpointRepository } from './types';

const ENDPOINTS: Table<Endpoint> = {
  name: 'endpoints',
  primaryKey: ['id'],
  columns: {
    id: 'scalar',
    kind: 'scalar',
    name: 'text',
    host: 'scalar',
    port: 'scalar',
    lastConnectedAt: 'scalar',
    autoReconnect: 'boolean',
  },
};

export function createEndpointRepository(enqueueTask: EnqueueTask): EndpointRepository {
  return {
    listEndpoints: () =>
      enqueueTask((database) =>
        selectRows(database, ENDPOINTS, { orderBy: 'lastConnectedAt DESC' }),
      ),
    saveEndpoint: (endpoint) =>
      enqueueTask((database) => upsertRows(database, ENDPOINTS, [endpoint])),
    async deleteEndpoint(endpointId) {
      await enqueueTask((database) =>
        database.runAsync('DELETE FROM endpoints WHERE id = ?', [endpointId]),
      );
    },
  };
}
