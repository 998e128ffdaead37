import { createSqlJsConnection } from '~/dev/services/sqlJsConnection';
import type { Database } from '~/lib/database/database';
import { openDatabase } from '~/lib/database/openDatabase';

/** An empty, migrated database of its own. It needs no running service. */
export async function createTestDatabase(): Promise<Database> {
  return openDatabase(await createSqlJsConnection());
}
