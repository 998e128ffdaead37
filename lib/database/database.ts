import pLimit from 'p-limit';

import { createEmitter, type Subscribe } from '~/lib/emitter';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(script: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface SqlReader {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends SqlReader {
  /** Resolves to the number of rows that the statement changed. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
}

export interface Database extends SqlReader {
  /**
   * The only way to write. `execute` must use its `transaction` argument and do no network work:
   * every other statement waits until it ends.
   */
  runTransaction<Result>(execute: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Notifies after each committed transaction that changed a row. */
  subscribeToCommits: Subscribe;
}

/**
 * Serializes all statements on one connection. expo-sqlite's exclusive transactions open a second
 * connection, on which foreign keys are off and cascades do not run.
 */
export function createDatabase(connection: SqlConnection): Database {
  const enqueue = pLimit(1);
  const commits = createEmitter();
  const reader: SqlReader = {
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    async getFirst<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = await connection.getAllAsync<Row>(sql, parameters);
      return rows[0] ?? null;
    },
  };

  return {
    getAll: (sql, parameters) => enqueue(() => reader.getAll(sql, parameters)),
    getFirst: (sql, parameters) => enqueue(() => reader.getFirst(sql, parameters)),
    async runTransaction(execute) {
      let changedRowCount = 0;
      const transaction: Transaction = {
        ...reader,
        async run(sql, parameters = []) {
          const { changes } = await connection.runAsync(sql, parameters);
          changedRowCount += changes;
          return changes;
        },
      };
      const result = await enqueue(() => runAtomically(connection, () => execute(transaction)));
      if (changedRowCount > 0) commits.emit();
      return result;
    },
    subscribeToCommits: commits.subscribe,
  };
}

export async function runAtomically<Result>(
  connection: SqlConnection,
  execute: () => Promise<Result>
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await execute();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK would hide the first error.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
