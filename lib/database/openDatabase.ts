import { AppError } from '~/contracts/errors';

import { createDatabase, runAtomically, type Database, type SqlConnection } from './database';
import { MIGRATIONS } from './migrations';

/** Applies the pending migrations, each in its own transaction. Never resets a database. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS
): Promise<Database> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `Database user_version is ${storedVersion}; this build supports up to ${migrations.length}.`
    );
  }

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runAtomically(connection, async () => {
      await connection.execAsync(script);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return createDatabase(connection);
}
