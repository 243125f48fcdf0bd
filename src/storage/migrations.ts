const CREATE_TABLES = `
  CREATE TABLE projects (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    defaultChannel INTEGER NOT NULL,
    gridCols INTEGER NOT NULL,
    gridRows INTEGER NOT NULL,
    cueTriggerMode TEXT NOT NULL,
    schemaVersion INTEGER NOT NULL,
    versionVector TEXT NOT NULL,
    contentVector TEXT NOT NULL,
    lastOpenedAt TEXT NOT NULL,
    syncEnabled INTEGER NOT NULL DEFAULT 1,
    currentCueId TEXT,
    deletedAt TEXT
  );

  CREATE TABLE cues (
    id TEXT NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    sceneNumber TEXT,
    tempo REAL,
    key TEXT,
    notes TEXT,
    useSharedLayout INTEGER NOT NULL,
    programSend TEXT,
    delayedSends TEXT NOT NULL,
    searchText TEXT NOT NULL,
    PRIMARY KEY (projectId, id)
  );
  CREATE INDEX cuesByPosition ON cues (projectId, position);
  CREATE INDEX cuesByTitle ON cues (projectId, title);
  CREATE INDEX cuesByKey ON cues (projectId, key);
  CREATE INDEX cuesByTempo ON cues (projectId, tempo);

  CREATE TABLE controls (
    id TEXT NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    cueId TEXT,
    kind TEXT NOT NULL,
    label TEXT NOT NULL,
    icon TEXT,
    color TEXT NOT NULL,
    col INTEGER NOT NULL,
    row INTEGER NOT NULL,
    w INTEGER NOT NULL,
    h INTEGER NOT NULL,
    orientation TEXT NOT NULL,
    msgType TEXT NOT NULL,
    channel INTEGER NOT NULL,
    number INTEGER NOT NULL,
    velocity INTEGER NOT NULL,
    min INTEGER NOT NULL,
    max INTEGER NOT NULL,
    sendOnRelease INTEGER NOT NULL,
    sortKey INTEGER NOT NULL,
    value INTEGER NOT NULL DEFAULT 0,
    latched INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (projectId, id),
    FOREIGN KEY (projectId, cueId) REFERENCES cues (projectId, id) ON DELETE CASCADE
  );
  CREATE INDEX controlsByCue ON controls (projectId, cueId);

  CREATE TABLE endpoints (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    host TEXT,
    port INTEGER,
    lastConnectedAt TEXT NOT NULL,
    autoReconnect INTEGER NOT NULL
  );

  CREATE TABLE tombstones (
    projectId TEXT NOT NULL PRIMARY KEY,
    versionVector TEXT NOT NULL
  );
`;

/** `MIGRATIONS[n]` upgrades version n to version n + 1. Never edit a released migration. */
export const MIGRATIONS: readonly string[] = [CREATE_TABLES];
