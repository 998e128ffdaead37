import type { SqlReader } from '~/lib/database/database';

interface SchemaRow {
  type: string;
  name: string;
  sql: string;
}

/**
 * A SQL script that recreates the database. A file's bytes would be simpler, but expo-sqlite's web
 * build corrupts its memory when it deserializes them.
 */
export async function dumpDatabase(reader: SqlReader): Promise<string> {
  const schema = await reader.getAll<SchemaRow>(
    "SELECT type, name, sql FROM sqlite_master WHERE name NOT LIKE 'sqlite%' ORDER BY rowid"
  );
  const statements: string[] = [];
  for (const { name, sql } of schema.filter(({ type }) => type === 'table')) {
    statements.push(sql, ...(await dumpRows(reader, name)));
  }
  // Triggers come after the rows, so that the inserts do not fire them.
  statements.push(...schema.filter(({ type }) => type !== 'table').map(({ sql }) => sql));

  const version = await reader.getFirst<{ user_version: number }>('PRAGMA user_version');
  return [...statements, `PRAGMA user_version = ${version?.user_version}`].join(';\n');
}

async function dumpRows(reader: SqlReader, tableName: string): Promise<string[]> {
  const columns = await reader.getAll<{ name: string }>('SELECT name FROM pragma_table_info(?)', [
    tableName,
  ]);
  const literals = columns.map(({ name }) => `quote("${name}")`).join(" || ',' || ");
  const rows = await reader.getAll<{ tuple: string }>(
    `SELECT '(' || ${literals} || ')' AS tuple FROM "${tableName}"`
  );
  if (rows.length === 0) return [];
  return [`INSERT INTO "${tableName}" VALUES ${rows.map(({ tuple }) => tuple).join(',')}`];
}
