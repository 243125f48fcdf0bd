// Every statement and every bound value crosses to native code, so row sets travel as JSON text.
// Only table and column names from our own constants are interpolated into SQL.
import type { Database, SqlValue } from './Database';

/** Bounds the size of one JSON parameter and the time for which it blocks the JavaScript thread. */
const MAX_ROWS_PER_STATEMENT = 2000;

/** Babel compiles the shorter `\p{Cs}` to a pattern that also matches the preceding character. */
const LONE_SURROGATES = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** `text` is what users type or import. Ids, enums and numbers are `scalar`. */
type ColumnType = 'scalar' | 'text' | 'boolean' | 'json';

/** Maps each field of `Row` to the type of the column with the same name. */
export type Columns<Row> = Readonly<Record<keyof Row & string, ColumnType>>;

/** The columns of table `name` that hold a `Row`. */
export interface Table<Row> {
  readonly name: string;
  readonly primaryKey: readonly string[];
  readonly columns: Columns<Row>;
}

interface RowQuery {
  readonly where?: string;
  readonly parameters?: SqlValue[];
  readonly orderBy?: string;
}

/** Runs `sql`, which must yield one `json_group_array` in a column named `json`. */
export async function selectJsonArray<Item>(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Promise<Item[]> {
  const [result] = await database.getAllAsync<{ json: string }>(sql, parameters);
  return JSON.parse(result?.json ?? '[]') as Item[];
}

export async function selectRows<Row>(
  database: Database,
  table: Table<Row>,
  { where = 'true', parameters = [], orderBy = 'rowid' }: RowQuery = {},
): Promise<Row[]> {
  const columnNames = listColumnNames(table);
  const fields = columnNames.map((name) => formatJsonValue(name, table.columns[name]));
  const valueLists = await selectJsonArray<unknown[]>(
    database,
    `SELECT json_group_array(json_array(${fields.join()}) ORDER BY ${orderBy}) AS json
     FROM ${table.name} WHERE ${where}`,
    parameters,
  );
  return valueLists.map((values) => {
    const row: Record<string, unknown> = {};
    columnNames.forEach((name, index) => {
      row[name] = values[index];
    });
    return row as Row;
  });
}

/** Inserts `rows`. An existing row is updated and keeps the columns that `table` does not list. */
export function upsertRows<Row>(
  database: Database,
  table: Table<Row>,
  rows: readonly Row[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const sql = `INSERT INTO ${table.name} (${listColumnNames(table).join()})
    ${formatRowSource(table)} WHERE true
    ON CONFLICT DO UPDATE SET ${formatAssignments(table, 'excluded')}`;
  return runInBatches(database, sql, table, rows, onProgress);
}

/** Updates the existing rows among `rows`, which are matched by primary key. */
export function updateRows<Row>(
  database: Database,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const conditions = table.primaryKey.map((name) => `${table.name}.${name} = source.${name}`);
  const sql = `UPDATE ${table.name} SET ${formatAssignments(table, 'source')}
    FROM (${formatRowSource(table)}) AS source WHERE ${conditions.join(' AND ')}`;
  return runInBatches(database, sql, table, rows);
}

/** Returns a SELECT of the rows in its one parameter, which `serializeRows` produces. */
export function formatRowSource<Row>(table: Table<Row>): string {
  const fields = listColumnNames(table).map((name, index) => `fields ->> '$[${index}]' AS ${name}`);
  // Materialising each row as JSONB parses it once, instead of once for every column.
  return `WITH items AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
    SELECT ${fields.join()} FROM items`;
}

export function serializeRows<Row>(table: Table<Row>, rows: readonly Row[]): string {
  const columnNames = listColumnNames(table);
  return JSON.stringify(
    rows.map((row) => columnNames.map((name) => prepareValue(row[name], table.columns[name]))),
  );
}

/** UTF-8 has no lone surrogates. SQLite would store three bytes that read back as three U+FFFD. */
function prepareValue(value: unknown, type: ColumnType): unknown {
  if (type !== 'text' || typeof value !== 'string') return value;
  return value.replace(LONE_SURROGATES, '\ufffd');
}

async function runInBatches<Row>(
  database: Database,
  sql: string,
  table: Table<Row>,
  rows: readonly Row[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + MAX_ROWS_PER_STATEMENT);
    await database.runAsync(sql, [serializeRows(table, batch)]);
    onProgress?.((startIndex + batch.length) / rows.length);
  }
}

function listColumnNames<Row>(table: Table<Row>): (keyof Row & string)[] {
  return Object.keys(table.columns) as (keyof Row & string)[];
}

function formatAssignments<Row>(table: Table<Row>, sourceName: string): string {
  return listColumnNames(table)
    .filter((name) => !table.primaryKey.includes(name))
    .map((name) => `${name} = ${sourceName}.${name}`)
    .join();
}

function formatJsonValue(columnName: string, type: ColumnType): string {
  if (type === 'boolean') return `json(iif(${columnName}, 'true', 'false'))`;
  return type === 'json' ? `json(${columnName})` : columnName;
}
