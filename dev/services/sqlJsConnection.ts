import initSqlJs, { type SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '~/lib/database/database';

interface SqlJsConnection extends SqlConnection {
  /** The database file's bytes. sql.js reopens the database, which turns foreign keys off. */
  exportBytes(): Uint8Array;
}

let sqlJs: Promise<SqlJsStatic> | undefined;

/** An in-memory SQLite database for Node, where expo-sqlite does not run. */
export async function createSqlJsConnection(): Promise<SqlJsConnection> {
  const { Database } = await (sqlJs ??= initSqlJs());
  const database = new Database();

  return {
    async execAsync(script) {
      database.exec(script);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql);
      try {
        statement.bind(parameters);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    exportBytes: () => database.export(),
  };
}
